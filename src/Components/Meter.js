import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';

export function Meter({ percent, color = 'primary', label, valueText }) {
  const shown = Math.min(100, percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(shown)}
      aria-valuetext={valueText}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${shown}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
