export { LevelingScreen as default } from '../src/components/leveling/LevelingScreen';
