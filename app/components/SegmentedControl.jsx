import { StyleSheet, View } from 'react-native';
import { Color, Gap, MAX_FONT_SCALE, Radius } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  disabled,
  style,
}) {
  return (
    <SegmentGroup role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Segment
          key={option}
          role="radio"
          text={getOptionLabel(option)}
          isChecked={option === value}
          disabled={disabled}
          onPress={() => option !== value && onChange(option)}
        />
      ))}
    </SegmentGroup>
  );
}

export function SegmentGroup({ style, ...props }) {
  return <View {...props} style={[styles.group, style]} />;
}

export function Segment({ text, isChecked, style, ...props }) {
  return (
    <Touchable
      {...props}
      aria-checked={isChecked}
      style={[styles.segment, isChecked && styles.checkedSegment, style]}
    >
      <Text
        isBold={isChecked}
        color={isChecked ? 'onAccent' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: 2,
    padding: Gap.tiny,
    borderRadius: Radius.control,
    backgroundColor: Color.card,
  },
  segment: { flex: 1, alignItems: 'center', borderRadius: Radius.segment },
  checkedSegment: { backgroundColor: Color.accent },
});
