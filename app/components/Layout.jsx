import { ScrollView, StyleSheet, View } from 'react-native';
import { Color, Gap, Radius, Size } from '../theme';

export function Card({ style, ...props }) {
  return <View {...props} style={[layoutStyles.card, style]} />;
}

export function Row({ gap = Gap.medium, align = 'center', style, ...props }) {
  return <View {...props} style={[layoutStyles.row, { gap, alignItems: align }, style]} />;
}

export function Column({ gap = Gap.medium, style, ...props }) {
  return <View {...props} style={[{ gap }, style]} />;
}

/** Takes the remaining space of its parent. */
export function Fill({ gap, style, ...props }) {
  return <View {...props} style={[layoutStyles.fill, { gap }, style]} />;
}

export function Divider() {
  return <View style={layoutStyles.divider} />;
}

export function Screen({ maxWidth = Size.form, children }) {
  return <View style={[layoutStyles.screen, { maxWidth }]}>{children}</View>;
}

export function ScrollContent({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.content}
    >
      {children}
    </ScrollView>
  );
}

export const layoutStyles = StyleSheet.create({
  card: {
    gap: Gap.medium,
    padding: Gap.large,
    borderRadius: Radius.card,
    backgroundColor: Color.card,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: Color.control },
  screen: { flex: 1, width: '100%', alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: Gap.medium,
    paddingHorizontal: Gap.large,
    paddingVertical: Gap.medium,
  },
});
