export { FirstRunPage } from './pages/first-run-page';
