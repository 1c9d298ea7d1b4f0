import { StyleSheet, View } from 'react-native';
import { Color, Radius } from '../theme';
import { Touchable } from './Touchable';

export function Toggle({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: Radius.round, backgroundColor: Color.housing },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: Color.accent },
  thumb: { width: 22, height: 22, borderRadius: Radius.round, backgroundColor: Color.text },
});
