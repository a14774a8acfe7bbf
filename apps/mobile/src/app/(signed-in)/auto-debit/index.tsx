export { AutoDebitScreen as default } from '../../../features/auto-debit/auto-debit-screen';
