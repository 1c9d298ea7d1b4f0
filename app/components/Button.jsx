import { StyleSheet } from 'react-native';
import { Color, Gap, MAX_FONT_SCALE, Radius, Size } from '../theme';
import { Icon, Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'text' },
  danger: { background: 'error', foreground: 'onAccent' },
  destructive: { background: 'card', foreground: 'error' },
  link: { background: 'transparent', foreground: 'accent' },
};

/**
 * `shape` is `bar`, `pill`, `tile` or `text`. A busy button shows a spinner, and ignores presses
 * unless `isRepeatable`.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'bar',
  isBusy = false,
  isRepeatable = false,
  onPress,
  style,
  ...props
}) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy && !isRepeatable ? undefined : onPress}
      style={[styles.button, styles[shape], { backgroundColor: Color[background] }, style]}
    >
      {isBusy ? <Spinner color={foreground} /> : icon && <Icon name={icon} color={foreground} />}
      <Text
        isBold
        color={foreground}
        maxFontSizeMultiplier={shape === 'bar' ? undefined : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Gap.tiny,
    borderRadius: Radius.control,
  },
  bar: { minHeight: Size.control, gap: Gap.small, paddingHorizontal: Gap.medium },
  pill: { paddingHorizontal: Gap.large, borderRadius: Radius.round },
  tile: { flex: 1, flexDirection: 'column', paddingVertical: Gap.medium },
  text: { marginVertical: -Gap.small },
  label: { flexShrink: 1, textAlign: 'center' },
});
