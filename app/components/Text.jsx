import { Text as NativeText, StyleSheet } from 'react-native';
import { Color, FontFamily, FontSize } from '../theme';

/** `variant` is a key of FontSize, and `color` a key of Color. */
export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  isBold,
  style,
  ...props
}) {
  const font = { color: Color[color], fontFamily: isBold ? FontFamily.bold : FontFamily.regular };
  return <NativeText {...props} style={[styles[variant], font, style]} />;
}

export function Heading({ level = 2, variant = 'cardTitle', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const styles = StyleSheet.create({
  title: { fontSize: FontSize.title, lineHeight: 40 },
  heading: { fontSize: FontSize.heading, lineHeight: 28 },
  cardTitle: { fontSize: FontSize.cardTitle, lineHeight: 24 },
  body: { fontSize: FontSize.body, lineHeight: 21 },
  caption: { fontSize: FontSize.caption, lineHeight: 18 },
});
