export { CalibrateScreen as default } from '../src/components/calibration/CalibrateScreen';
