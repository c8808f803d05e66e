export { NavigatePage } from './pages/navigate-page';
