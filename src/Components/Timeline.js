import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../theme';
import { Column } from './Layout';

export function TimelineEntry({ tone, isLast, children }) {
  return (
    <View style={styles.entry}>
      <View style={styles.margin}>
        <View
          style={[styles.dot, { backgroundColor: colors[tones[tone].color] }]}
        />
        {!isLast && <View style={styles.rail} />}
      </View>
      <Column fill style={!isLast && styles.spaced}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12 },
  margin: { alignItems: 'center', top: 5 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  rail: { flex: 1, width: 2, backgroundColor: colors.outline, opacity: 0.3 },
  spaced: { paddingBottom: spacing.md },
});
