/**
 * The rules written the slow and obvious way, as a log of events replayed from the start, to hold the
 * real code against. It shares no code with it.
 */

const shift = (date, days) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

export function naiveLearner(course, planOf) {
  const settings = { ...course };
  const events = [];
  const days = new Map();
  let longest = 0;

  function nextWord() {
    let level;
    let served = [];
    let levelChoice;
    for (const event of events) {
      const here = event.purpose === settings.purpose;
      if (here) level = event.level;
      if (event.kind === 'day') served.push(event);
      if (event.kind === 'restart' && here) served = [];
      if (event.kind === 'level') levelChoice = { language: event.language, earlier: new Set(served) };
    }
    const reopened = (day) =>
      levelChoice?.earlier.has(day) && ![levelChoice.language, settings.targetLang].includes(day.language);
    const taken = new Set(served.filter((day) => !reopened(day)).map((day) => day.id));
    return planOf(settings.purpose).find(
      (slot) => slot.level >= (level ?? settings.level) && !taken.has(slot.id),
    );
  }

  function runFrom(date, step, now) {
    const onTime = (one) => days.get(one)?.onTime;
    const offset = (one) =>
      onTime(one) ? days.get(one).doneOffset : one === now.date ? now.utcOffset : days.get(one)?.offset;
    const flown = (one) => offset(shift(one, 1)) - offset(shift(one, -1)) >= 720;
    let length = 0;
    for (let at = shift(date, step); ; at = shift(at, step)) {
      if (onTime(at)) length += 1;
      else if (!flown(at) || !onTime(shift(at, step))) return length;
    }
  }

  return {
    days,
    choose(kind, level) {
      events.push({ kind, level, purpose: settings.purpose, language: settings.targetLang });
      if (kind === 'level') settings.level = level;
    },
    change: (change) => Object.assign(settings, change),
    open(now) {
      const slot = days.has(now.date) ? null : nextWord();
      if (slot) {
        days.set(now.date, {
          kind: 'day',
          ...slot,
          purpose: settings.purpose,
          status: 'assigned',
          offset: now.utcOffset,
        });
        events.push(days.get(now.date));
      }
      const today = days.get(now.date);
      if (today && today.status !== 'completed') today.language = settings.targetLang;
    },
    view(now) {
      if (days.get(now.date)?.status === 'assigned') days.get(now.date).status = 'viewed';
    },
    complete(date, now) {
      const day = days.get(date);
      if (!day || day.status === 'completed' || date > now.date) return;
      Object.assign(day, { status: 'completed', onTime: date === now.date, doneOffset: now.utcOffset });
      if (day.onTime) longest = Math.max(longest, this.streak(now).current);
    },
    streak(now) {
      const before = runFrom(now.date, -1, now);
      return {
        current: days.get(now.date)?.onTime ? before + 1 + runFrom(now.date, 1, now) : before,
        longest,
      };
    },
  };
}
