export { LogScreen as default } from '../../src/components/log/LogScreen';
