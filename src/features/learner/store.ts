/** The learner as last saved. Nothing is put here before storage has it, so screens never claim too much. */

import { create } from 'zustand';
import type { Moment } from '../../core/dates';
import type { Learner } from '../../core/records';
import { readClock } from '../../device/clock';
import { logFailure } from '../../device/log';
import type { LearnerData, Saved } from '../../storage/learnerData';
import { attempt, clearFailure, noticeFor, notify } from '../shell/notices';
import { learnerData } from './data';

interface LearnerState extends Saved {
  /** `read` and `newer` name why the stored data cannot be opened. */
  phase: 'loading' | 'ready' | 'read' | 'newer';
  /** The last action failed, so a today without a word does not mean that the topic is complete. */
  failed: boolean;
  /** Counts starts, returns to the foreground and changes of day, zone or clock. */
  opens: number;
}

export const useLearnerStore = create<LearnerState>(() => ({
  phase: 'loading',
  learner: null,
  now: readClock(),
  failed: false,
  opens: 0,
}));

function show(saved: Saved, failed: boolean): void {
  useLearnerStore.setState({ ...saved, failed, phase: 'ready' });
}

/** After a failure, screens show whatever storage does hold. */
async function showStored(): Promise<void> {
  try {
    show(await learnerData.load(), true);
  } catch (error) {
    logFailure(error);
    notify(null);
    useLearnerStore.setState({ phase: noticeFor(error) === 'newer' ? 'newer' : 'read' });
  }
}

async function run(action: (data: LearnerData) => Promise<Saved>): Promise<boolean> {
  const saved = await attempt(async () => show(await action(learnerData), false));
  if (!saved) await showStored();
  return saved;
}

/** Carries out what the learner asked for. False means that it was not saved, and that they were told. */
export function act(action: (data: LearnerData) => Promise<Saved>): Promise<boolean> {
  clearFailure();
  return run(action);
}

export async function openDay(viewing: boolean): Promise<void> {
  await run((data) => data.open(viewing));
  useLearnerStore.setState(({ opens }) => ({ opens: opens + 1 }));
}

/** For screens behind onboarding, which exist only while there is a learner. */
export function useLearner<T>(select: (learner: Learner) => T): T {
  return useLearnerStore((state) => select(state.learner!));
}

export function useNow(): Moment {
  return useLearnerStore((state) => state.now);
}
