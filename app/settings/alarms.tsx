export { AlarmsScreen as default } from '../../src/components/alarms/AlarmsScreen';
