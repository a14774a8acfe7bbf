import { createMetroConfig } from './config/metro.ts';

export default createMetroConfig(__dirname);
