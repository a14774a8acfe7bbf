export { ApplicationScreen as default } from '../../../features/auto-debit/application-screen';
