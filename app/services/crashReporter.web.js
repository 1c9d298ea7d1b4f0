/**
 * Crashlytics has no web SDK, so reports go to the browser's console, where uncaught errors
 * already appear. They are warnings because the app has handled them.
 */
export const createCrashReporter = () => ({ recordError: (error) => console.warn(error) });
