/** The `ruleId` of a form for a new event or timer. */
export const NEW_RULE_ID = 'new';

export const linking = {
  prefixes: [],
  config: {
    screens: {
      DevicesTab: {
        initialRouteName: 'Devices',
        screens: {
          Devices: '',
          AddDevice: 'add-device',
          Device: {
            path: 'device/:deviceId',
            screens: { Control: '', Thermo: 'thermo', Timers: 'timers', Settings: 'settings' },
          },
          Activity: 'device/:deviceId/activity',
          EventForm: 'device/:deviceId/thermo/:ruleId',
          TimerForm: 'device/:deviceId/timers/:ruleId',
        },
      },
      AccountTab: {
        path: 'account',
        initialRouteName: 'Account',
        screens: { Account: '', Help: 'help', DeleteAccount: 'delete' },
      },
    },
  },
};
