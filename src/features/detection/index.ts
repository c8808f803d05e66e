export { DetectionNotice } from './components/detection-notice';
export { DetectionSettings } from './components/detection-settings';
