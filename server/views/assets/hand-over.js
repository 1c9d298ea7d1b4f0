const { session } = document.querySelector('[data-session]').dataset;

// react-native-webview defines its bridge before any page script runs. Without one, this is a
// browser, which needs the form that sets the session cookie.
if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(session);
else window.location.replace('/auth/sign-in');
