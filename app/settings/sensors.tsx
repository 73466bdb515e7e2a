export { SensorSettingsScreen as default } from '../../src/components/settings/SensorSettingsScreen';
