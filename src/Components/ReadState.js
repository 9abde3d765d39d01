import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../Hooks/usePhone';
import { useSignedInAt } from '../Hooks/useSession';
import { useWords } from '../Hooks/useWords';
import { colors, radius } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Note } from './Note';
import { SlowCarrierNote } from './SupportContact';

function Importing() {
  const { t } = useWords();
  return (
    <>
      <Note icon="cloud-download-outline" text={t('read.importing')} />
      <SlowCarrierNote since={[useSignedInAt()]} />
    </>
  );
}

/** Why a read has nothing to show: it is missing, offline, failed or loading. */
export function ReadState({ read }) {
  const { t, explain } = useWords();
  const isOnline = useIsOnline();

  if (read.data === null) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('read.missing')}
        text={explain('notFound')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('read.offline')}
        text={t('read.notSaved')}
      />
    );
  }
  if (read.failed) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={t('read.failed')}
        text={explain(read.failed)}
      >
        <Button
          variant="secondary"
          title={t('common.tryAgain')}
          onPress={read.retry}
        />
      </EmptyState>
    );
  }
  return (
    <Column gap="md">
      {read.importing && <Importing />}
      <Column
        gap="md"
        accessible
        role="progressbar"
        aria-label={t('read.loading')}
      >
        {[1, 2, 3].map(key => (
          <Card key={key} gap="sm">
            <View style={[styles.bone, styles.short]} />
            <View style={styles.bone} />
            <View style={[styles.bone, styles.medium]} />
          </Card>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bone: {
    height: 16,
    borderRadius: radius.chip,
    backgroundColor: colors.track,
  },
  short: { width: '40%' },
  medium: { width: '70%' },
});
