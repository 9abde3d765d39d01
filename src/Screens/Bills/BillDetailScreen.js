import { Card } from '../../Components/Card';
import { Column } from '../../Components/Layout';
import { List, positionOf } from '../../Components/List';
import { ReadState } from '../../Components/ReadState';
import { Screen } from '../../Components/Screen';
import { Caption, Heading } from '../../Components/Text';
import {
  useBill,
  useCharges,
  useQuestionedCharges,
} from '../../Hooks/useBills';
import { useWords } from '../../Hooks/useWords';
import { BillComparison } from './BillComparison';
import { BillSummary } from './BillSummary';
import { ChargeHeading, ChargeRow } from './ChargeRows';
import { DownloadButton } from './DownloadButton';
import { PaymentCard } from './PaymentCard';

const typeOf = row => (row.isHeading ? 'heading' : 'charge');

function Bill({ bill }) {
  const { t } = useWords();
  const { rows, awaited, loadMore } = useCharges(bill);
  const tickets = useQuestionedCharges(bill.id);

  const renderItem = ({ item, index }) =>
    item.isHeading ? (
      <ChargeHeading row={item} />
    ) : (
      <ChargeRow
        bill={bill}
        charge={item}
        ticket={tickets.get(item.id)}
        isLast={rows[index + 1]?.isHeading ?? index === rows.length - 1}
        findLine={() => rows.find(row => row.line?.id === item.lineId).line}
      />
    );

  const header = (
    <Column gap="md">
      <BillSummary bill={bill} />
      <PaymentCard bill={bill} />
      <Card gap="sm">
        <Heading>{t('bills.duplicate')}</Heading>
        <DownloadButton bill={bill} form="simple" />
        <DownloadButton bill={bill} form="detailed" />
      </Card>
      <BillComparison bill={bill} />
      <Column>
        <Heading>{t('bills.charges')}</Heading>
        <Caption>{t('bills.chargesHint')}</Caption>
      </Column>
    </Column>
  );

  return (
    <List
      data={rows}
      renderItem={renderItem}
      keyExtractor={positionOf}
      getItemType={typeOf}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={awaited && <ReadState read={awaited} />}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
    />
  );
}

export function BillDetailScreen({ route }) {
  const { t } = useWords();
  return (
    <Screen title={t('screens.BillDetail')} read={useBill(route.params.billId)}>
      {bill => <Bill bill={bill} />}
    </Screen>
  );
}
