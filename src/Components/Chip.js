import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../Constants/statusTones';
import { useWords } from '../Hooks/useWords';
import { radius, spacing, tones } from '../theme';
import { Text } from './Text';

export function Chip({ tone, text }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      <Text variant="tag" color={tones[tone].color}>
        {text}
      </Text>
    </View>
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
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
