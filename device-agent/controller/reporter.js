import { toHundredths } from '@pushrod/domain/temperature';

const POSITION_REPORT_INTERVAL_MS = 1000;
const TEMPERATURE_STEP_HUNDREDTHS = 10;

/** The part of the state in which every change is reported. */
const serializeDiscreteState = (state) =>
  JSON.stringify({
    ...state,
    positionPct: state.motorState === 'stopped' ? state.positionPct : null,
    tempC: state.tempC === null,
  });

const isReportDue = (state, reportedState) =>
  serializeDiscreteState(state) !== serializeDiscreteState(reportedState) ||
  Math.abs(toHundredths(state.tempC - reportedState.tempC)) >= TEMPERATURE_STEP_HUNDREDTHS;

/** Returns a function that calls `onStateChange` if the state has changed enough to report. */
export function createReporter({ getState, scheduleTransaction, onStateChange }) {
  let reportedState = getState();
  let cancelPositionReport = () => {};

  function reportState() {
    reportedState = getState();
    cancelPositionReport();
    if (reportedState.motorState !== 'stopped') {
      cancelPositionReport = scheduleTransaction(reportState, POSITION_REPORT_INTERVAL_MS);
    }
    onStateChange(reportedState);
  }

  return function reportChanges() {
    if (isReportDue(getState(), reportedState)) reportState();
  };
}
