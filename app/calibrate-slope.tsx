export { SlopeCalibrationScreen as default } from '../src/components/calibration/SlopeCalibrationScreen';
