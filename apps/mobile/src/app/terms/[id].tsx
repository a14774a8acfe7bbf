export { TermsScreen as default } from '../../features/notices/terms-screen';
