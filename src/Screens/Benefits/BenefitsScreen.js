import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { EmptyState } from '../../Components/EmptyState';
import { List } from '../../Components/List';
import { ActionRow } from '../../Components/Rows';
import { Screen } from '../../Components/Screen';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useBenefits } from '../../Hooks/useBenefits';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useHasLargeText } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { OfferFace } from './OfferFace';

export function BenefitsScreen() {
  const { t } = useWords();
  const open = useOpenScreen();
  const columns = useHasLargeText() ? 1 : 2;

  const renderOffer = ({ item }) => (
    <View style={[styles.cell, styles.fill]}>
      <Card
        gap="xs"
        testID="benefit"
        onPress={() => open('BenefitDetail', { offerId: item.id })}
        style={[styles.offer, styles.fill]}
      >
        <OfferFace offer={item} titleVariant="label" />
      </Card>
    </View>
  );

  return (
    <Screen title={t('screens.Benefits')} read={useBenefits()}>
      {offers => (
        <List
          key={columns}
          numColumns={columns}
          data={offers}
          renderItem={renderOffer}
          ItemSeparatorComponent={null}
          contentContainerStyle={styles.grid}
          ListHeaderComponentStyle={styles.cell}
          ListHeaderComponent={
            <Card style={styles.offer}>
              <ActionRow
                icon="ticket-confirmation-outline"
                label={t('screens.Redemptions')}
                onPress={() => open('Redemptions')}
              />
            </Card>
          }
          ListEmptyComponent={
            <EmptyState
              icon={SCREEN_ICONS.Benefits}
              title={t('benefits.none')}
              text={t('common.checkLater')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 10 },
  cell: { padding: 6 },
  fill: { flexGrow: 1 },
  offer: { padding: 12 },
});
