export { SpotPhoto } from './components/spot-photo';
export { CameraPage } from './pages/camera-page';
export { PhotoPage } from './pages/photo-page';
