export { HistoryPage } from './pages/history-page';
