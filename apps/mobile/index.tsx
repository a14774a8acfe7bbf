import { registerRootComponent } from 'expo';
import { ctx as routes } from 'expo-router/_ctx';
import { pushService } from './src/device/push';
import { serverUrl } from './src/device/server-url';
import { Root } from './src/root';

// Bundles the guest routes into the browser's first script, so that Emergency needs no later request.
require.context('./src/app', true, /^\.\/(?!\(signed-in\)).+\.tsx$/);

const services = { serverUrl, pushService };

registerRootComponent(() => <Root services={services} routes={routes} />);
