import { formatMoney, purchaseStatus } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { Row } from '../../Components/Layout';
import { PairRow } from '../../Components/PairRow';
import { Caption, Text } from '../../Components/Text';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';

export function PurchaseRow({ purchase }) {
  const { t, format, explain } = useWords();
  const status = purchaseStatus(purchase, useNow());
  const hasFailed = purchase.status === 'failed';
  return (
    <Card gap="xs" testID="purchase">
      <PairRow trailing={<StatusChip of="purchase" status={status} />}>
        <Text variant="label">{purchase.name}</Text>
      </PairRow>
      <Row spread wrap>
        <Caption>{format.dayAndTime(purchase.createdAt)}</Caption>
        <Text variant="tag">
          {hasFailed
            ? t('packages.notCharged')
            : formatMoney(purchase.priceCents)}
        </Text>
      </Row>
      {hasFailed && (
        <Caption>{explain(purchase.reason ?? 'notConfirmed')}</Caption>
      )}
    </Card>
  );
}
