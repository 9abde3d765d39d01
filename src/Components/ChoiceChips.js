import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Choice = memo(function Choice({ option, text, isChosen, onChange }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChange(option)}
    >
      <Text
        variant="tag"
        color={isChosen ? 'inverse' : 'text'}
        style={[styles.chip, isChosen && styles.chosen]}
      >
        {text}
      </Text>
    </Touchable>
  );
});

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
        <Choice
          key={option}
          option={option}
          text={labelOf(option)}
          isChosen={option === value}
          onChange={onChange}
        />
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
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: colors.primary },
  bleed: { flexGrow: 0, marginHorizontal: -spacing.md },
  inset: { paddingHorizontal: spacing.md },
});
