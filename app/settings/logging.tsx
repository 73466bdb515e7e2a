export { LoggingSettingsScreen as default } from '../../src/components/settings/LoggingSettingsScreen';
