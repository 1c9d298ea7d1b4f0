import { StyleSheet, View } from 'react-native';

/** Pointer events also report hovering, and keep the gesture library out of the web bundle. */
export function CursorArea({ onCursorChange, style, ...props }) {
  const moveCursor = ({ nativeEvent }) => onCursorChange(nativeEvent.offsetX);
  return (
    <View
      {...props}
      onPointerDown={moveCursor}
      onPointerMove={moveCursor}
      onPointerLeave={() => onCursorChange(null)}
      style={[styles.area, style]}
    />
  );
}

const styles = StyleSheet.create({
  // With `box-only`, `offsetX` is relative to this view and not to a shape inside it.
  area: { pointerEvents: 'box-only', touchAction: 'pan-y', userSelect: 'none' },
});
