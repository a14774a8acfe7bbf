import { createMetroConfig } from '../../apps/mobile/config/metro.ts';

export default createMetroConfig(__dirname);
