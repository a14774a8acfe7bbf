export { ChangePhoneScreen as default } from '../../../features/accounts/change-phone-screen';
