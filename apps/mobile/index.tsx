import { registerRootComponent } from 'expo';
import { ctx as routes } from 'expo-router/_ctx';
import { serverUrl } from './src/device/server-url';
import { Root } from './src/root';

const services = { serverUrl };

registerRootComponent(() => <Root services={services} routes={routes} />);
