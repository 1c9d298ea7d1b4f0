import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { Color } from '../theme';

export function HtmlView({ title, html }) {
  return (
    <WebView aria-label={title} source={{ html }} originWhitelist={['*']} style={styles.page} />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: Color.background },
});
