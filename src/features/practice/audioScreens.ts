/** Everything that needs expo-audio or Reanimated. It is imported lazily, as one piece, to keep start-up short. */

export { PracticeScreen } from './PracticeScreen';
export { TakeList } from './TakeList';
