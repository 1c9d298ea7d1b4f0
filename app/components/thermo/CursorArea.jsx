import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// The offset that a drag exceeds first gives it to the cursor or to the scroll view, until release.
const CURSOR_OFFSET_X = 4;
const SCROLL_OFFSET_Y = 12;

/** Calls `onCursorChange` with the x coordinate of a touch, and with null when it ends. */
export function CursorArea({ onCursorChange, ...props }) {
  const moveCursor = ({ x }) => onCursorChange(x);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-CURSOR_OFFSET_X, CURSOR_OFFSET_X])
    .failOffsetY([-SCROLL_OFFSET_Y, SCROLL_OFFSET_Y])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => onCursorChange(null));

  return (
    <GestureDetector gesture={panGesture}>
      <View {...props} />
    </GestureDetector>
  );
}
