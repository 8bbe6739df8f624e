/** A day's takes. */

import type { LocalDate } from '../../core/dates';
import type { Recording } from '../../core/records';
import { takeData } from '../learner/data';
import { useStored } from '../learner/useStored';

export function useTakes(date: LocalDate): Recording[] {
  return useStored(takeData.on, date) ?? [];
}
