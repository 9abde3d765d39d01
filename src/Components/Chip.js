import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '../Constants/statusTones';
import { useWords } from '../Hooks/useWords';
import { radius, spacing, tones } from '../theme';
import { Text } from './Text';

export function Chip({ tone, text }) {
  return (
    <Text
      variant="tag"
      color={tones[tone].color}
      style={[styles.chip, { backgroundColor: tones[tone].tint }]}
    >
      {text}
    </Text>
  );
}

export function StatusChip({ of, status }) {
  const { t } = useWords();
  return (
    <Chip tone={STATUS_TONES[of][status]} text={t(`status.${of}.${status}`)} />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
