import { Platform, Pressable, StyleSheet } from 'react-native';
import { Opacity, Size } from '../theme';

const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a full-size touch target that shows when it is pressed. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  // react-native-web presses only buttons with the space bar.
  function handleKeyDown(event) {
    if (event.key !== ' ' || disabled || !SPACE_KEY_ROLES.includes(role)) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      {...props}
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: Size.touchTarget, minHeight: Size.touchTarget, justifyContent: 'center' },
  hovered: { opacity: Opacity.hovered },
  pressed: { opacity: Opacity.pressed },
  disabled: { opacity: Opacity.disabled },
});
