import { LIMITS } from '@pushrod/domain/limits';
import { useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { formatPercent } from '../helpers/format';
import { Color, Opacity, Size } from '../theme';
import './PositionSlider.css';

const KEYBOARD_COMMIT_DELAY_MS = 500;

/** The community slider has no keyboard support in a browser. Key presses commit after a pause. */
export function PositionSlider({ label, value, disabled = false, onChange, onCommit }) {
  const isDragging = useRef(false);
  const scheduleCommit = useDebouncedCallback(onCommit, KEYBOARD_COMMIT_DELAY_MS);

  function handleChange({ target }) {
    if (disabled) return;
    onChange(target.valueAsNumber);
    if (!isDragging.current) scheduleCommit(target.valueAsNumber);
  }

  function startDrag({ button }) {
    isDragging.current = button === 0;
    if (isDragging.current) scheduleCommit.cancel();
  }

  function endDrag({ target }) {
    if (isDragging.current) onCommit(target.valueAsNumber);
    isDragging.current = false;
  }

  return (
    <input
      type="range"
      className="position-slider"
      {...LIMITS.targetPct}
      value={value}
      aria-label={label}
      aria-valuetext={formatPercent(value)}
      // The `disabled` attribute would take the keyboard focus away at every command.
      aria-disabled={disabled}
      onChange={handleChange}
      onPointerDown={startDrag}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
      // A commit that is still waiting must go out before a press on Stop, never after it.
      onBlur={scheduleCommit.flush}
      style={{
        '--track': `linear-gradient(to right, ${Color.accent} ${value}%, ${Color.housing} 0)`,
        '--thumb': Color.text,
        height: Size.touchTarget,
        opacity: disabled ? Opacity.disabled : 1,
      }}
    />
  );
}
