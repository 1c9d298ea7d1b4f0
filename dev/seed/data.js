const WEEKDAYS = 0b0011111;
const WEEKEND = 0b1100000;
const EVERY_DAY = WEEKDAYS | WEEKEND;

const EXTEND = { action: 'extend', targetPct: null, enabled: true };
const RETRACT = { action: 'retract', targetPct: null, enabled: true };
const LATCHING = { mode: 'latching', durationS: null };
const createMove = (targetPct) => ({ action: 'position', targetPct, enabled: true });

export const TEST_LOGIN = { email: 'owner@example.com', password: 'greenhouse' };

/** The test account's units. One with `offlineMs` was last seen that long before the seeding. */
export const CLAIMED_UNITS = [
  {
    name: 'Greenhouse vent',
    serial: 'A1B2C3D4E501',
    claimCode: '11111111',
    secret: 'development-secret-1',
    climate: { meanC: 21, dailyAmplitudeC: 7 },
    positionPct: 0,
    events: [
      { direction: 'rise', thresholdC: 28, hysteresisC: 2, ...createMove(80) },
      { direction: 'rise', thresholdC: 24, hysteresisC: 2, ...createMove(40) },
      { direction: 'fall', thresholdC: 18, hysteresisC: 2, ...RETRACT },
    ],
    timers: [
      { time: '07:00', days: EVERY_DAY, ...createMove(30), mode: 'timed', durationS: 600 },
      { time: '12:30', days: WEEKEND, ...EXTEND, ...LATCHING, enabled: false },
      { time: '20:30', days: WEEKDAYS, ...RETRACT, ...LATCHING },
    ],
  },
  {
    name: 'Coop door',
    serial: 'A1B2C3D4E502',
    claimCode: '22222222',
    secret: 'development-secret-2',
    climate: { meanC: 12, dailyAmplitudeC: 4 },
    positionPct: 0,
    events: [],
    timers: [
      { time: '06:45', days: EVERY_DAY, ...EXTEND, ...LATCHING },
      { time: '20:00', days: EVERY_DAY, ...RETRACT, ...LATCHING },
    ],
  },
  {
    name: 'Patio awning',
    serial: 'A1B2C3D4E503',
    claimCode: '33333333',
    secret: 'development-secret-3',
    climate: { meanC: 16, dailyAmplitudeC: 5 },
    positionPct: 20,
    events: [],
    timers: [],
    offlineMs: 2 * 3_600_000,
  },
];

export const SPARE_UNIT = {
  name: 'Spare unit',
  serial: 'A1B2C3D4E5F6',
  claimCode: '12345678',
  secret: 'development-secret-4',
};

export const ALL_UNITS = [...CLAIMED_UNITS, SPARE_UNIT];
