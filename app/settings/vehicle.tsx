export { VehicleScreen as default } from '../../src/components/vehicles/VehicleScreen';
