export { HistoryScreen as default } from '../../../features/pay/history-screen';
