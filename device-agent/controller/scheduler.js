import { getPreviousOccurrence } from '@pushrod/domain/timers';

const MINUTE_MS = 60_000;
const CATCH_UP_WINDOW_MS = 24 * 60 * MINUTE_MS;
const OCCURRENCE_RETENTION_MS = 2 * CATCH_UP_WINDOW_MS;

/** Fires timers, the returns of timed ones, and the latching one that an outage skipped. */
export function createScheduler({ state, time, motor, schedule, runRule }) {
  const { scheduler } = state;
  let cancelCheck = () => {};
  let catchUpStartUptime = null;

  function skipMissedOccurrences() {
    catchUpStartUptime = time.getUptime();
    scheduler.catchUpStartTime = time.getTime();
  }

  function overrideTimers() {
    skipMissedOccurrences();
    scheduler.pendingReturns = [];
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
    if (delayMs > 0) schedule(() => runReturn(pendingReturn), delayMs);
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

  function fireTimer(timer) {
    skipMissedOccurrences();
    if (timer.mode === 'timed') addReturn(timer);
    else scheduler.pendingReturns = [];
    runRule('timer', timer);
  }

  /** Each timer's last occurrence unless it was returned before, oldest first. */
  function takeDueOccurrences(now) {
    const handledOccurrences = scheduler.handledOccurrences.filter(
      ({ at }) => Math.abs(now - at) < OCCURRENCE_RETENTION_MS,
    );
    const isDue = ({ timer, at }) =>
      now - at < CATCH_UP_WINDOW_MS &&
      at + MINUTE_MS > timer.savedAt &&
      !handledOccurrences.some((handled) => handled.timerId === timer.id && handled.at === at);
    const occurrences = state.timers
      .map((timer) => ({ timer, at: getPreviousOccurrence(timer, state.settings.timeZone, now) }))
      .filter(isDue)
      .sort((a, b) => a.at - b.at);
    scheduler.handledOccurrences = handledOccurrences.concat(
      occurrences.map(({ timer, at }) => ({ timerId: timer.id, at })),
    );
    return occurrences;
  }

  function checkTimers() {
    if (!time.isKnown()) return;
    const now = time.getTime();
    // The stored value may come from a time that has been corrected since.
    scheduler.catchUpStartTime =
      catchUpStartUptime === null
        ? Math.min(scheduler.catchUpStartTime, now)
        : time.getTime(catchUpStartUptime);
    catchUpStartUptime = null;

    const occurrences = takeDueOccurrences(now);
    const missed = occurrences.findLast(({ at }) => now - at >= MINUTE_MS);
    const current = occurrences.findLast(({ at }) => now - at < MINUTE_MS);
    if (missed?.timer.mode === 'latching' && missed.at > scheduler.catchUpStartTime) {
      fireTimer(missed.timer);
    }
    if (current) fireTimer(current.timer);
    scheduleCheck(now - (now % MINUTE_MS) + MINUTE_MS - time.getTime());
  }

  function scheduleCheck(delayMs) {
    cancelCheck();
    cancelCheck = schedule(checkTimers, delayMs);
  }

  return {
    checkTimers,
    scheduleCheck,
    skipMissedOccurrences,
    overrideTimers,
    restoreReturns: () => [...scheduler.pendingReturns].forEach(scheduleReturn),
  };
}
