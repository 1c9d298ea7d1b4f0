/**
 * Repeats `runJob`, waiting `intervalMs` after each run, and logs its failures. Returns a function
 * that stops it and waits for the current run.
 */
export function startJob({ clock, logger }, intervalMs, runJob) {
  let currentRun;
  let timer = clock.setTimeout(startRun, intervalMs);

  async function runOnce() {
    try {
      await runJob();
    } catch (error) {
      logger.error({ err: error }, `Job ${runJob.name} failed`);
    }
    timer = clock.setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runOnce();
  }

  return async () => {
    await currentRun;
    clock.clearTimeout(timer);
  };
}
