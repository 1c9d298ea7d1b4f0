import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState } from '../components/EmptyState';
import { Spinner } from '../components/Icon';
import { useActions, useClient } from '../hooks/useAppStore';
import { Color } from '../theme';

export function SignInScreen() {
  const [errorCode, setErrorCode] = useState(null);
  const [restartCount, setRestartCount] = useState(0);
  if (errorCode) return <ErrorState code={errorCode} onRetry={() => setErrorCode(null)} />;
  return (
    <HostedPage
      key={restartCount}
      onError={setErrorCode}
      // Not the webview's `goBack`: its previous entry can be a refused POST, which cannot reload.
      onBack={() => setRestartCount(restartCount + 1)}
    />
  );
}

/** Calls `onBack` for Android's Back button on any page but the sign-in form. */
function HostedPage({ onError, onBack }) {
  const { signInUrl } = useClient();
  const { startSession } = useActions();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const { origin } = new URL(signInUrl);
  // Android reports a message's origin, without a path, and iOS the page's URL.
  const hasServerOrigin = ({ url }) => `${url}/`.startsWith(`${origin}/`);

  useEffect(() => {
    if (!loadedUrl || loadedUrl.startsWith(signInUrl)) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [loadedUrl, signInUrl, onBack]);

  async function receiveSession({ nativeEvent }) {
    if (!hasServerOrigin(nativeEvent)) return;
    try {
      await startSession(JSON.parse(nativeEvent.data));
    } catch {
      onError('internal_error');
    }
  }

  // Once the form has loaded, a 4xx is the form again, with its own message.
  function handleHttpError({ nativeEvent }) {
    if (!loadedUrl || nativeEvent.statusCode >= 500) onError('unavailable');
  }

  return (
    <WebView
      source={{ uri: `${signInUrl}?client=app` }}
      incognito
      startInLoadingState
      renderLoading={() => <Spinner size="large" style={[StyleSheet.absoluteFill, styles.page]} />}
      onShouldStartLoadWithRequest={hasServerOrigin}
      onLoad={({ nativeEvent }) => setLoadedUrl(nativeEvent.url)}
      onMessage={receiveSession}
      onError={() => onError('no_connection')}
      onHttpError={handleHttpError}
      onContentProcessDidTerminate={() => onError('internal_error')}
      onRenderProcessGone={() => onError('internal_error')}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: Color.background },
});
