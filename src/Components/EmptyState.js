import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { IconCircle } from './Icon';
import { Column } from './Layout';
import { Heading, Text } from './Text';

/** An icon, what is the matter, and as children the next step. */
export function EmptyState({ icon, tone, title, text, children }) {
  return (
    <Column gap="sm" style={styles.frame}>
      <IconCircle name={icon} tone={tone} size={64} />
      <Heading centered style={styles.spaced}>
        {title}
      </Heading>
      {Boolean(text) && (
        <Text color="secondary" centered>
          {text}
        </Text>
      )}
      <Column gap="sm" style={[styles.spaced, styles.steps]}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
  steps: { alignSelf: 'stretch' },
});
