/** Turns a route's date into its entry, for the screens that need a word. */

import type { JSX } from 'react';
import type { DayEntry } from '../../core/records';
import { useLearner } from '../learner/store';
import { GoHome } from '../shell/GoHome';
import { useRouteDate } from '../shell/navigation';

export function DayRoute({
  screen: DayScreen,
}: {
  screen: (props: { entry: DayEntry }) => JSX.Element;
}): JSX.Element {
  const date = useRouteDate();
  const entry = useLearner(({ days }) => (date ? days.get(date) : undefined));
  return entry ? <DayScreen key={entry.date} entry={entry} /> : <GoHome />;
}
