export { RootLayout as default } from '../features/system/root-layout';
