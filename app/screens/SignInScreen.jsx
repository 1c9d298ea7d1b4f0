import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState } from '../components/EmptyState';
import { Spinner } from '../components/Icon';
import { useActions, useClient } from '../hooks/useAppStore';
import { Color } from '../theme';

export function SignInScreen() {
  const { signInUrl } = useClient();
  const { startSession } = useActions();
  const [errorCode, setErrorCode] = useState(null);
  const { origin } = new URL(signInUrl);
  // Android reports a message's origin, without a path, and iOS the page's URL.
  const hasServerOrigin = ({ url }) => `${url}/`.startsWith(`${origin}/`);

  async function receiveSession({ nativeEvent }) {
    if (!hasServerOrigin(nativeEvent)) return;
    try {
      await startSession(JSON.parse(nativeEvent.data));
    } catch {
      setErrorCode('internal_error');
    }
  }

  if (errorCode) return <ErrorState code={errorCode} onRetry={() => setErrorCode(null)} />;
  return (
    <WebView
      source={{ uri: `${signInUrl}?client=app` }}
      incognito
      startInLoadingState
      renderLoading={() => <Spinner size="large" style={[StyleSheet.absoluteFill, styles.page]} />}
      onShouldStartLoadWithRequest={hasServerOrigin}
      onMessage={receiveSession}
      onError={() => setErrorCode('no_connection')}
      // A 4xx is the form again, with its own message.
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= 500 && setErrorCode('unavailable')
      }
      onContentProcessDidTerminate={() => setErrorCode('internal_error')}
      onRenderProcessGone={() => setErrorCode('internal_error')}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: Color.background },
});
