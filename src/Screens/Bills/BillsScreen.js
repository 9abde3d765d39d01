import { balanceOf, billStatus, formatMoney } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { EmptyState } from '../../Components/EmptyState';
import { Row } from '../../Components/Layout';
import { List } from '../../Components/List';
import { Screen } from '../../Components/Screen';
import { Caption, Text } from '../../Components/Text';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useBills } from '../../Hooks/useBills';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { capitalize } from '../../Utils/createFormat';

function BillRow({ bill }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const isPartlyPaid = !bill.paidAt && bill.payments.length > 0;

  return (
    <Card
      gap="xs"
      testID="bill"
      onPress={() => open('BillDetail', { billId: bill.id })}
    >
      <Row spread wrap>
        <Text variant="label">
          {capitalize(format.month(bill.referenceMonth))}
        </Text>
        <StatusChip of="bill" status={billStatus(bill, useNow())} />
      </Row>
      <Row spread wrap>
        <Text variant="heading">{formatMoney(bill.amountCents)}</Text>
        <Caption>{t('bills.due', { day: format.day(bill.dueDate) })}</Caption>
      </Row>
      {isPartlyPaid && (
        <Caption color="warning">
          {t('bills.partlyPaid', { balance: formatMoney(balanceOf(bill)) })}
        </Caption>
      )}
    </Card>
  );
}

export function BillsScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('screens.Bills')} read={useBills()}>
      {bills => (
        <List
          data={bills}
          renderItem={({ item }) => <BillRow bill={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={SCREEN_ICONS.Bills}
              title={t('bills.none')}
              text={t('bills.noneHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
