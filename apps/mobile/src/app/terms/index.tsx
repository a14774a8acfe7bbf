export { TermsListScreen as default } from '../../features/notices/terms-list-screen';
