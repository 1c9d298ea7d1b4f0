import { LIMITS } from '@pushrod/domain/limits';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { formatPercent } from '../helpers/format';
import { Color, Size } from '../theme';
import { Fill } from './Layout';

const { min, max } = LIMITS.targetPct;
const ACCESSIBILITY_STEPS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** Calls `onChange` while the thumb moves, and `onCommit` once when it is released. */
export function PositionSlider({ label, value, disabled = false, onChange, onCommit }) {
  // A screen reader's adjustment is not a drag, so the native slider reports no release for it.
  function handleAccessibilityAction({ nativeEvent }) {
    const nextValue = value + ACCESSIBILITY_STEPS[nativeEvent.actionName];
    if (!disabled) onCommit(Math.min(max, Math.max(min, nextValue)));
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
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={Color.accent}
        maximumTrackTintColor={Color.housing}
        thumbTintColor={Color.text}
        style={styles.slider}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  slider: { height: Size.touchTarget },
});
