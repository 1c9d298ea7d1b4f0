import Modal from 'react-native-modal';
import { Color } from '../theme';

const FADE_DURATION_MS = 150;

export function Dialog({ label, isVisible, onDismiss, children }) {
  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropColor={Color.backdrop}
      backdropOpacity={1}
      useNativeDriverForBackdrop
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
    >
      {children}
    </Modal>
  );
}
