export { DayScreen as default } from '../../src/features/day/DayScreen';
