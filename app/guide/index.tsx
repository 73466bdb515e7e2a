export { GuideIndexScreen as default } from '../../src/components/guide/GuideIndexScreen';
