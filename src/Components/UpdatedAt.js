import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../Hooks/usePhone';
import { useWords } from '../Hooks/useWords';
import { colors, spacing } from '../theme';
import { Caption } from './Text';

// A healthy listener confirms within this, so the label does not flash on every screen.
const GRACE_MS = 1500;

export function UpdatedAt({ time }) {
  const { t, format } = useWords();
  const isOnline = useIsOnline();
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasWaited) {
    return null;
  }
  return (
    <Caption centered style={styles.label}>
      {t('common.updatedAt', { time: format.time(time) })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.xs, backgroundColor: colors.track },
});
