import { StyleSheet } from 'react-native';
import { Column } from '../../Components/Layout';
import { LineIdentity } from '../../Components/LineIdentity';
import { List } from '../../Components/List';
import { Note } from '../../Components/Note';
import { ReadState } from '../../Components/ReadState';
import { ActionRow } from '../../Components/Rows';
import { Screen } from '../../Components/Screen';
import { SlowCarrierNote } from '../../Components/SupportContact';
import { Heading, Text } from '../../Components/Text';
import { UsageCard } from '../../Components/UsageCard';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useLineHistory } from '../../Hooks/useLines';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useLineWithUsage } from '../../Hooks/useUsage';
import { useWords } from '../../Hooks/useWords';
import { spacing } from '../../theme';
import { HistoryEntry } from './HistoryEntry';
import { LineActions } from './LineActions';
import { RoamingCard } from './RoamingCard';

function Overview({ line, ...usage }) {
  const { t, explain } = useWords();
  const open = useOpenScreen();
  return (
    <Column gap="md" style={styles.overview}>
      <LineIdentity line={line}>
        <Note
          tone="neutral"
          text={line.status === 'cancelled' && explain('lineCancelled')}
        />
      </LineIdentity>
      <SlowCarrierNote
        since={['status', 'roaming', 'sim'].map(
          slot => line.pending[slot]?.createdAt,
        )}
      />
      <RoamingCard line={line} />
      <UsageCard line={line} {...usage}>
        <ActionRow
          icon={SCREEN_ICONS.UsageOverview}
          label={t('screens.LineUsage')}
          detail={t('usage.dayByDay')}
          onPress={() => open('LineUsage', { lineId: line.id })}
        />
      </UsageCard>
      <LineActions line={line} />
      <Heading>{t('history.title')}</Heading>
    </Column>
  );
}

export function LineDetailScreen({ route }) {
  const { t } = useWords();
  const history = useLineHistory(route.params.lineId);
  const entries = history.data ?? [];

  return (
    <Screen
      title={t('screens.LineDetail')}
      read={useLineWithUsage(route.params.lineId)}
    >
      {data => (
        <List
          data={entries}
          renderItem={({ item, index }) => (
            <HistoryEntry entry={item} isLast={index === entries.length - 1} />
          )}
          ItemSeparatorComponent={null}
          ListHeaderComponent={<Overview {...data} />}
          ListEmptyComponent={
            history.data ? (
              <Text color="secondary">{t('history.none')}</Text>
            ) : (
              <ReadState read={history} />
            )
          }
          onEndReached={history.loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: spacing.sm },
});
