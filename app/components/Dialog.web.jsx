import { Modal, StyleSheet, View } from 'react-native';
import { Color, Gap } from '../theme';

/** react-native-modal needs BackHandler, which a browser lacks. Escape dismisses this dialog. */
export function Dialog({ label, isVisible, onDismiss, children }) {
  return (
    <Modal transparent visible={isVisible} aria-label={label} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: Gap.large,
    backgroundColor: Color.backdrop,
  },
});
