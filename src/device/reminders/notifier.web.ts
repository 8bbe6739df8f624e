/** A closed page cannot ring without a push server. */

export { noNotifier as notifier } from './noNotifier';

export const canRemind = false;
