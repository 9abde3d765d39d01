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

// Left to itself, the line would break between a block and its check digit.
const inTwoRows = typedLine => typedLine.replace(/^(\S+ \S+) /, '$1\n');

export function PaymentCard({ bill }) {
  const { t } = useWords();
  const amount = amountToPay(bill);
  return (
    amount !== null && (
      <Card>
        <CodeBox
          label={t('bills.barcode')}
          code={inTwoRows(formatTypedLine(bill.barcode))}
          variant="body"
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
