export { SessionScreen as default } from '../../src/components/session/SessionScreen';
