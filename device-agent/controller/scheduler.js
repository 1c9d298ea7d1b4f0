import { getPreviousOccurrence } from '@pushrod/domain/timers';

const MINUTE_MS = 60_000;
const CONFIG_WAIT_MS = 5000;
const CATCH_UP_WINDOW_MS = 24 * 60 * MINUTE_MS;
const OCCURRENCE_RETENTION_MS = 2 * CATCH_UP_WINDOW_MS;

/** Fires timers, the returns of timed ones, and the latching one that an outage skipped. */
export function createScheduler({ state, time, motor, scheduleTransaction, runRule }) {
  const { scheduler } = state;
  let cancelCheck = () => {};
  let catchUpStartUptime = null;
  let hasCheckedTimers = false;

  function skipMissedOccurrences() {
    catchUpStartUptime = time.getUptime();
    scheduler.catchUpStartTime = time.getTime();
  }

  function cancelReturns() {
    scheduler.pendingReturns = [];
  }

  function handleSettingsChange({ invert, timeZone }) {
    // An occurrence that lies in the past only in the new time zone was not missed.
    if (timeZone !== state.settings.timeZone) skipMissedOccurrences();
    if (invert === state.settings.invert) return;
    for (const pendingReturn of scheduler.pendingReturns)
      pendingReturn.targetPct = 100 - pendingReturn.targetPct;
  }

  // `pendingReturns` is a stack: each period lies within the one before it.
  function runReturn(pendingReturn) {
    const index = scheduler.pendingReturns.indexOf(pendingReturn);
    if (index === -1) return;
    scheduler.pendingReturns.splice(index);
    const { timer, targetPct } = pendingReturn;
    runRule('timer_return', timer, { kind: 'position', targetPct });
  }

  function scheduleReturn(pendingReturn) {
    const delayMs = time.isKnown() ? pendingReturn.dueTime - time.getTime() : 0;
    if (delayMs > 0) scheduleTransaction(() => runReturn(pendingReturn), delayMs);
    else runReturn(pendingReturn);
  }

  function addReturn(timer) {
    const dueTime = time.getTime() + timer.durationS * 1000;
    const laterReturns = scheduler.pendingReturns.filter((other) => other.dueTime > dueTime);
    const outlastedReturn = scheduler.pendingReturns.find((other) => other.dueTime <= dueTime);
    const targetPct = outlastedReturn?.targetPct ?? motor.getDestination();
    const pendingReturn = { timer, targetPct, dueTime };
    scheduler.pendingReturns = [...laterReturns, pendingReturn];
    scheduleReturn(pendingReturn);
  }

  function fireOccurrence({ timer, entry }) {
    entry.hasFired = true;
    skipMissedOccurrences();
    if (timer.mode === 'timed') addReturn(timer);
    else cancelReturns();
    runRule('timer', timer);
  }

  /** Each timer's last occurrence unless it was returned before, oldest first. */
  function takeDueOccurrences(now) {
    // After a backward clock correction, an occurrence that was skipped lies ahead again.
    const handledEntries = scheduler.handledOccurrences.filter(
      ({ at, hasFired }) => (hasFired || at <= now) && Math.abs(now - at) < OCCURRENCE_RETENTION_MS,
    );
    const isDue = ({ timer, at }) =>
      now - at < CATCH_UP_WINDOW_MS &&
      at + MINUTE_MS > timer.savedAt &&
      !handledEntries.some((entry) => entry.timerId === timer.id && entry.at === at);
    const occurrences = state.timers
      .map((timer) => ({ timer, at: getPreviousOccurrence(timer, state.settings.timeZone, now) }))
      .filter(isDue)
      .sort((a, b) => a.at - b.at || a.timer.time.localeCompare(b.timer.time))
      .map(({ timer, at }) => ({ timer, at, entry: { timerId: timer.id, at, hasFired: false } }));
    scheduler.handledOccurrences = [...handledEntries, ...occurrences.map(({ entry }) => entry)];
    return occurrences;
  }

  function checkTimers() {
    if (!time.isKnown()) return;
    hasCheckedTimers = true;
    const now = time.getTime();
    // The stored value may come from a time that has been corrected since.
    scheduler.catchUpStartTime =
      catchUpStartUptime === null
        ? Math.min(scheduler.catchUpStartTime, now)
        : time.getTime(catchUpStartUptime);
    catchUpStartUptime = null;

    const occurrences = takeDueOccurrences(now);
    const missed = occurrences.findLast(({ at }) => now - at >= MINUTE_MS);
    if (missed?.timer.mode === 'latching' && missed.at > scheduler.catchUpStartTime) {
      fireOccurrence(missed);
    }
    // Two are current when a daylight-saving change moves one onto the other.
    occurrences.filter(({ at }) => now - at < MINUTE_MS).forEach(fireOccurrence);
    cancelCheck();
    cancelCheck = scheduleTransaction(
      checkTimers,
      now - (now % MINUTE_MS) + MINUTE_MS - time.getTime(),
    );
  }

  /** The first check waits for the configuration: a missed timer may have been deleted since. */
  function handleTimeChange() {
    if (hasCheckedTimers) checkTimers();
    else scheduleTransaction(checkTimers, CONFIG_WAIT_MS);
  }

  return {
    checkTimers,
    handleTimeChange,
    skipMissedOccurrences,
    cancelReturns,
    handleSettingsChange,
    restoreReturns: () => [...scheduler.pendingReturns].forEach(scheduleReturn),
  };
}
