const MAX_ABSORBED_CLOCK_STEP_MS = 60_000;

/**
 * Timestamps readings and actions for the outbox. A record made before the server's time is known
 * refers to its boot's time estimate, so back-dating stores one correction and rewrites no record.
 */
export function createRecorder({ state, time, storage, createId, saveState }) {
  const { recorder } = state;
  let currentEstimate = null;

  // The server identifies a reading by its time, so a small backward step must not repeat one.
  function getUniqueTime() {
    const now = time.getTime();
    const isLargeStep = recorder.lastRecordTime - now > MAX_ABSORBED_CLOCK_STEP_MS;
    return isLargeStep ? now : Math.max(now, recorder.lastRecordTime + 1);
  }

  function extendEstimate(at) {
    if (!currentEstimate) {
      currentEstimate = { id: createId(), startTime: at, correctionMs: null };
      recorder.timeEstimates.unshift(currentEstimate);
    }
    currentEstimate.endTime = at;
    return currentEstimate.id;
  }

  function addRecord(fields) {
    if (state.deviceId === null) return;
    const record = { ...fields, at: getUniqueTime() };
    if (!time.isSynchronized()) record.estimateId = extendEstimate(record.at);
    recorder.lastRecordTime = record.at;
    recorder.unflushedRecords.push(record);
  }

  return {
    addReading: (tempC) => addRecord({ type: 'reading', tempC }),
    addAction: (action) => addRecord({ type: 'action', id: createId(), ...action }),

    /**
     * Moves new records from the state, once that is stored, to the outbox. After a crash in
     * between they are appended again, unchanged, and the server stores each one once.
     */
    flushRecords() {
      if (recorder.unflushedRecords.length > 0) {
        storage.appendRecords(recorder.unflushedRecords.splice(0));
        saveState();
      }
      if (time.isSynchronized() && !storage.hasRecords()) recorder.timeEstimates = [];
    },

    /** A boot that never learned the time moves back only as far as the order requires. */
    backdateRecords(correctionMs) {
      let nextStartTime = time.getTime();
      for (const estimate of recorder.timeEstimates) {
        estimate.correctionMs ??=
          estimate === currentEstimate
            ? correctionMs
            : Math.min(0, nextStartTime - estimate.endTime - 1);
        nextStartTime = estimate.startTime + estimate.correctionMs;
      }
      if (currentEstimate) recorder.lastRecordTime += correctionMs;
    },

    resolveRecord({ estimateId, ...record }) {
      const estimate = recorder.timeEstimates.find(({ id }) => id === estimateId);
      return { ...record, at: record.at + (estimate?.correctionMs ?? 0) };
    },
  };
}
