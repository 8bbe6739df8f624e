export { PracticeScreen as default } from '../../src/features/practice/PracticeScreen';
