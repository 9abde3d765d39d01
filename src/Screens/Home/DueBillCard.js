import { balanceOf, billStatus, formatMoney } from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { Column, Row } from '../../Components/Layout';
import { ActionRow } from '../../Components/Rows';
import { Text } from '../../Components/Text';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';

/** The unpaid bill that is due first, then the count and total of them all. */
export function DueBillCard({ bills }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const now = useNow();
  const [bill] = bills;

  if (!bill) {
    return (
      <Card>
        <ActionRow
          icon="check"
          tone="success"
          label={t('home.nothingToPay')}
          detail={t('home.noOpenBill')}
          onPress={() => open('Bills')}
        />
      </Card>
    );
  }

  const total = formatMoney(
    bills.reduce((sum, each) => sum + balanceOf(each), 0),
  );
  return (
    <Card>
      <Column gap="xs">
        <Text color="secondary">
          {t('bills.billOf', { month: format.month(bill.referenceMonth) })}
        </Text>
        <Text variant="title">{formatMoney(balanceOf(bill))}</Text>
        <Row spread wrap>
          <Text>{t('bills.due', { day: format.day(bill.dueDate) })}</Text>
          <StatusChip of="bill" status={billStatus(bill, now)} />
        </Row>
      </Column>
      <Button
        title={t('home.viewBill')}
        onPress={() => open('BillDetail', { billId: bill.id })}
      />
      {bills.length > 1 && (
        <ActionRow
          icon="receipt-text-clock-outline"
          tone="warning"
          label={t('home.unpaid', { bills: bills.length })}
          detail={t('home.inTotal', { total })}
          onPress={() => open('Bills')}
        />
      )}
    </Card>
  );
}
