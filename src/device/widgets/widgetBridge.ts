/** A browser has no widgets. Phones use the .ios and .android siblings. */

import type { WidgetBridge } from './bridge';

export const widgetBridge: WidgetBridge = { available: false, write: async () => {} };
