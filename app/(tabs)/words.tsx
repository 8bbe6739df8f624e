export { WordListScreen as default } from '../../src/features/words/WordListScreen';
