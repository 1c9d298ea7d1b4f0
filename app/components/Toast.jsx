import { StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { describeError } from '../helpers/descriptions';
import { Color, Gap, Size } from '../theme';
import { Notice } from './Notice';

const DURATIONS_MS = { success: 2000, error: 5000, warning: 8000 };

export function showToast(message, tone) {
  showMessage({ message, tone, duration: DURATIONS_MS[tone] });
}

export const showError = ({ code }) => showToast(describeError(code), 'error');

function Toast({ message: { message, tone } }) {
  return <Notice role="alert" tone={tone} title={message} style={styles.toast} />;
}

export function ToastHost() {
  return <FlashMessage position="top" animated={false} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  // Presses pass through it, so it never blocks Back or Stop.
  toast: {
    pointerEvents: 'none',
    alignSelf: 'center',
    width: '92%',
    maxWidth: Size.dialog,
    marginTop: Gap.medium,
    boxShadow: `0 4px 24px ${Color.backdrop}`,
  },
});
