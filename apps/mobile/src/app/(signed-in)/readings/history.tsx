export { HistoryScreen as default } from '../../../features/readings/history-screen';
