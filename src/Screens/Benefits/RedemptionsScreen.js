import { Card } from '../../Components/Card';
import { EmptyState } from '../../Components/EmptyState';
import { List } from '../../Components/List';
import { Screen } from '../../Components/Screen';
import { Heading } from '../../Components/Text';
import { useRedemptions } from '../../Hooks/useBenefits';
import { useWords } from '../../Hooks/useWords';
import { RedemptionCode } from './RedemptionCode';

const renderRedemption = ({ item }) => (
  <Card gap="sm">
    <Heading>{item.title}</Heading>
    <RedemptionCode redemption={item} variant="secondary" />
  </Card>
);

export function RedemptionsScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('screens.Redemptions')} read={useRedemptions()}>
      {redemptions => (
        <List
          data={redemptions}
          renderItem={renderRedemption}
          ListEmptyComponent={
            <EmptyState
              icon="ticket-confirmation-outline"
              title={t('benefits.noRedemptions')}
              text={t('benefits.noRedemptionsHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
