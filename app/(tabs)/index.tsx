export { GaugeScreen as default } from '../../src/components/gauge/GaugeScreen';
