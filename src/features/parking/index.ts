export { MainMapPage } from './pages/main-map-page';
export { PlaceOnMapPage } from './pages/place-on-map-page';
export { SpotDetailPage } from './pages/spot-detail-page';
