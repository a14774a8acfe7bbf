import { registerRootComponent } from 'expo';
import { ctx as routes } from 'expo-router/_ctx';
import { pushService } from './src/device/push';
import { serverUrl } from './src/device/server-url';
import { Root } from './src/root';

const services = { serverUrl, pushService };

registerRootComponent(() => <Root services={services} routes={routes} />);
