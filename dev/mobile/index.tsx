import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { serverUrl } from '../../apps/mobile/src/device/server-url';
import { Root } from '../../apps/mobile/src/root';

const routes = require.context('../../apps/mobile/src/app');

// `npm run dev` serves the app from Metro's port, so it passes the server's address.
const services = { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? serverUrl };

registerRootComponent(() => <Root services={services} routes={routes} />);
