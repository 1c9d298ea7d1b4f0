// Without `flex: 1`, a card grows with its content in a browser and nothing scrolls.
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** These screens cover the tab bar on a phone. */
export const FORM_ROUTE_NAMES = ['AddDevice', 'EventForm', 'TimerForm', 'DeleteAccount'];
