import {
  amountToPay,
  formatMoney,
  formatTypedLine,
} from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { CodeBox } from '../../Components/CodeBox';
import { CopyButton } from '../../Components/CopyButton';
import { FactRow } from '../../Components/Rows';
import { useWords } from '../../Hooks/useWords';

export function PaymentCard({ bill }) {
  const { t } = useWords();
  const amount = amountToPay(bill);
  return (
    amount !== null && (
      <Card>
        <CodeBox
          label={t('bills.barcode')}
          code={formatTypedLine(bill.barcode)}
          variant="label"
        />
        <FactRow label={t('bills.toPay')} value={formatMoney(amount)} />
        <CopyButton
          title={t('bills.copyBarcode')}
          text={bill.barcode}
          confirmationKey="bills.barcodeCopied"
        />
      </Card>
    )
  );
}
