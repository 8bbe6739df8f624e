/** For places that cannot ring while the app is closed. Settings says so. */

import type { Notifier } from './scheduler';

export const noNotifier: Notifier = {
  permission: async () => 'unavailable',
  replace: async () => {},
  onTap: () => () => {},
};
