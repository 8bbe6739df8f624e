export { GoHome as default } from '../src/features/shell/GoHome';
