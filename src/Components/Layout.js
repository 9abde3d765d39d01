import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';

export function Column({ gap, fill, style, ...props }) {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...props} />;
}

/** `wrap` lets the children stack when text grows; `spread` pushes them apart. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        columnGaps[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const bySpacing = property =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(spacing).map(([name, size]) => [
        name,
        { [property]: size },
      ]),
    ),
  );

const gaps = bySpacing('gap');
const columnGaps = bySpacing('columnGap');

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.track },
});
