import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { Color } from '../theme';

export function HtmlView({ title, html }) {
  // The system can end a webview's process in the background, which leaves the view blank.
  const [mountCount, remountView] = useReducer((count) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: Color.background },
});
