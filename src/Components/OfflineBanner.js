import { StyleSheet } from 'react-native';
import { useIsOnline } from '../Hooks/usePhone';
import { useWords } from '../Hooks/useWords';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const { explain } = useWords();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="inverse" />
      <Text variant="tag" color="inverse" style={styles.text}>
        {explain('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
});
