export { TodayScreen as default } from '../../src/features/today/TodayScreen';
