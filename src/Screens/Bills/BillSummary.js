import { balanceOf, billStatus, formatMoney } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { Divider, Row } from '../../Components/Layout';
import { FactRow } from '../../Components/Rows';
import { Heading, Text } from '../../Components/Text';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { capitalize } from '../../Utils/createFormat';

export function BillSummary({ bill }) {
  const { t, format } = useWords();
  return (
    <Card gap="sm" testID="bill-summary">
      <Row spread wrap>
        <Heading>{capitalize(format.month(bill.referenceMonth))}</Heading>
        <StatusChip of="bill" status={billStatus(bill, useNow())} />
      </Row>
      <Text variant="title">{formatMoney(bill.amountCents)}</Text>
      <FactRow label={t('bills.dueDate')} value={format.day(bill.dueDate)} />
      <FactRow
        label={t('bills.period')}
        value={t('common.range', {
          from: format.shortDay(bill.periodStart),
          to: format.shortDay(bill.periodEnd),
        })}
      />
      {bill.payments.length > 0 && (
        <>
          <Divider />
          <Text variant="label">{t('bills.payments')}</Text>
          {bill.payments.map((payment, index) => (
            <FactRow
              key={index}
              label={`${format.dayOf(payment.paidAt)} · ${payment.method}`}
              value={formatMoney(payment.amountCents)}
              color="success"
            />
          ))}
          <FactRow
            label={t('bills.balance')}
            value={formatMoney(balanceOf(bill))}
          />
        </>
      )}
    </Card>
  );
}
