import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { serverUrl as defaultServerUrl } from '../../apps/mobile/src/device/server-url';
import { Root } from '../../apps/mobile/src/root';
import { createStandInPushService } from './push-stand-in';

const routes = require.context('../../apps/mobile/src/app');

// `npm run dev` serves the app from Metro's port, so it passes the server's address.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? defaultServerUrl;
const services = { serverUrl, pushService: createStandInPushService(serverUrl) };

registerRootComponent(() => <Root services={services} routes={routes} />);
