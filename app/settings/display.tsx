export { DisplayScreen as default } from '../../src/components/display/DisplayScreen';
