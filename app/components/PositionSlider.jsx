import { LIMITS } from '@pushrod/domain/limits';
import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { formatPercent } from '../helpers/format';
import { Color, Size } from '../theme';
import { Fill } from './Layout';

const { min, max } = LIMITS.targetPct;
const ACCESSIBILITY_STEPS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** Calls `onChange` while the thumb moves, and `onCommit` once when it is released. */
export function PositionSlider({ label, value, disabled = false, onChange, onCommit }) {
  const isDragging = useRef(false);

  // A change by arrow key or screen reader has no release, so it commits at once.
  function handleChange(nextValue) {
    if (isDragging.current) onChange(nextValue);
    else if (!disabled && nextValue !== value) onCommit(nextValue);
  }

  function endDrag(finalValue) {
    isDragging.current = false;
    onCommit(finalValue);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const nextValue = value + ACCESSIBILITY_STEPS[nativeEvent.actionName];
    handleChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <Fill
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatPercent(value)}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        importantForAccessibility="no"
        tapToSeek
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        disabled={disabled}
        onSlidingStart={() => (isDragging.current = true)}
        onValueChange={handleChange}
        onSlidingComplete={endDrag}
        minimumTrackTintColor={Color.accent}
        maximumTrackTintColor={Color.housing}
        thumbTintColor={Color.text}
        style={styles.slider}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  // The style applies to a wrapper. As a row, it stretches Android's native view to its height.
  slider: { flexDirection: 'row', height: Size.touchTarget },
});
