export { GuidePageScreen as default } from '../../src/components/guide/GuidePageScreen';
