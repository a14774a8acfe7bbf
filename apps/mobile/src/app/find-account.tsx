export { FindAccountScreen as default } from '../features/accounts/find-account-screen';
