export { redirectSystemPath } from '../features/pay/return-links';
