import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAD_IN = 120;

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

/** A row that scrolls sideways to show the chip that stands `share` of the way along it. */
function Strip({ share, children }) {
  const scroller = useRef(null);
  const contentWidth = useRef(0);
  const [isMeasured, setIsMeasured] = useState(false);

  useEffect(() => {
    scroller.current.scrollTo({
      x: Math.max(0, share * contentWidth.current - LEAD_IN),
    });
  }, [share, isMeasured]);

  function measure(width) {
    contentWidth.current = width;
    setIsMeasured(true);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      onContentSizeChange={measure}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {children}
    </ScrollView>
  );
}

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
  return scrolls ? (
    <Strip share={options.indexOf(value) / options.length}>{chips}</Strip>
  ) : (
    chips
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
