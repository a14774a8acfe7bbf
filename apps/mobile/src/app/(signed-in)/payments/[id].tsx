export { ResultScreen as default } from '../../../features/pay/result-screen';
