export { CarFields } from './components/car-fields';
export { useCarDraft } from './hooks/use-car-draft';
export { CarSettingsPage } from './pages/car-settings-page';
export { CarsPage } from './pages/cars-page';
