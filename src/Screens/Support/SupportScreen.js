import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { List } from '../../Components/List';
import { Loaded, Screen } from '../../Components/Screen';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useListChoice } from '../../Hooks/useListChoice';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useVisits } from '../../Hooks/useSupport';
import { useWords } from '../../Hooks/useWords';
import { colors, spacing } from '../../theme';
import { TicketList } from './TicketList';
import { VisitCard } from './VisitCard';

export function SupportScreen() {
  const { t } = useWords();
  const open = useOpenScreen();
  const [tab, setTab] = useListChoice('tab', 'tickets');
  // Read on either tab, so that both are there offline.
  const visits = useVisits();

  return (
    <Screen title={t('screens.Support')}>
      <View role="tablist" style={styles.tabs}>
        {['tickets', 'visits'].map(name => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tab}
            onPress={() => setTab(name)}
            style={[styles.tab, name === tab && styles.current]}
          >
            <Text
              variant="label"
              color={name === tab ? 'primary' : 'secondary'}
              centered
            >
              {t(`support.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {tab === 'tickets' ? (
        <TicketList />
      ) : (
        <Loaded read={visits}>
          {data => (
            <List
              data={data}
              renderItem={({ item }) => (
                <VisitCard
                  visit={item}
                  onPress={() =>
                    open('TicketDetail', { ticketId: item.ticketId })
                  }
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="account-wrench-outline"
                  title={t('visits.none')}
                  text={t('visits.noneHint')}
                />
              }
              onEndReached={visits.loadMore}
            />
          )}
        </Loaded>
      )}
      <View style={styles.footer}>
        <Button
          icon="plus"
          title={t('screens.NewTicket')}
          needsNetwork
          onPress={() => open('NewTicket')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colors.card },
  tab: {
    flex: 1,
    minHeight: 48,
    borderBottomWidth: 3,
    borderBottomColor: colors.track,
  },
  current: { borderBottomColor: colors.primary },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
