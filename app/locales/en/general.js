export const general = {
  appName: 'Pushrod',
  common: { back: 'Back', cancel: 'Cancel', close: 'Close', loading: 'Loading', retry: 'Retry' },
  units: {
    unknown: '–',
    degrees: '°{{tempUnit}}',
    temperature: '{{value}}\u00a0°{{tempUnit}}',
    percent: '{{value}}%',
    percentSign: '%',
    hours: '{{value}}\u00a0h',
    minutes: '{{value}}\u00a0min',
    seconds: '{{value}}\u00a0s',
    secondsSign: 's',
  },
  time: {
    justNow: 'just now',
    calendar: {
      sameDay: '[today] HH:mm',
      lastDay: '[yesterday] HH:mm',
      nextDay: '[tomorrow] HH:mm',
      lastWeek: 'ddd HH:mm',
      nextWeek: 'dddd HH:mm',
      sameElse: 'D MMM YYYY HH:mm',
    },
  },
  connection: {
    no_connection: 'You are offline',
    unavailable: 'Pushrod is unavailable right now',
    readOnly: 'Showing saved data. Changes are blocked.',
    advice: 'Check your Wi-Fi or mobile data.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your units keep running their thermostat events and timers.',
    restart: 'Try again',
  },
  form: {
    save: 'Save',
    discard: {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
    },
  },
  account: {
    title: 'Account',
    email: 'Signed in as',
    tempUnit: 'Temperature unit',
    browserNote: 'The same account works in a web browser, at {{address}}',
    signOut: 'Sign out',
  },
  deleteAccount: {
    title: 'Delete account',
    warning:
      'This deletes your account with all its thermostat events, timers and history, and frees your units for another account. It cannot be undone.',
    password: 'Your password',
    submit: 'Delete my account',
  },
  help: { title: 'Help', guide: 'Pushrod guide' },
};
