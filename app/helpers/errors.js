/** The rejection handler of background work whose failure needs no message of its own. */
export const ignoreError = () => {};

export const isConnectionError = ({ code }) => code === 'no_connection' || code === 'unavailable';
