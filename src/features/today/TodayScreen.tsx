/** Today as a tab: the day counts as viewed once it is in front. */

import { router, useIsFocused } from 'expo-router';
import { useEffect, type JSX } from 'react';
import { openDay, useLearner, useNow } from '../learner/store';
import { Today } from './Today';

export function TodayScreen(): JSX.Element {
  const { date } = useNow();
  const assigned = useLearner(({ days }) => days.get(date)?.status === 'assigned');
  const unseen = useIsFocused() && assigned;

  useEffect(() => {
    if (unseen) void openDay(true);
  }, [unseen, date]);

  return <Today onOpen={router.navigate} />;
}
