import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among `options`. They wrap, or with `scrolls` stay on one row. */
export function ChoiceChips({
  label,
  options,
  labelOf,
  value,
  onChange,
  scrolls,
}) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
        >
          <View style={[styles.chip, option === value && styles.chosen]}>
            <Text variant="tag" color={option === value ? 'inverse' : 'text'}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
  if (!scrolls) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: colors.primary },
  bleed: { flexGrow: 0, marginHorizontal: -spacing.md },
  inset: { paddingHorizontal: spacing.md },
});
