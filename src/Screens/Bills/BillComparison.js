import { formatMoney, formatPhone } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/Icon';
import { Divider, Row } from '../../Components/Layout';
import { PairRow } from '../../Components/PairRow';
import { Caption, Heading, Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useBillComparison } from '../../Hooks/useBills';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

const TRENDS = {
  1: { name: 'more', icon: 'trending-up', tone: 'warning' },
  0: { name: 'same', icon: 'trending-neutral', tone: 'primary' },
  '-1': { name: 'less', icon: 'trending-down', tone: 'success' },
};

function Change({ cents }) {
  return (
    <Text variant="label" color={cents < 0 ? 'success' : 'text'}>
      {cents > 0 ? '+' : ''}
      {formatMoney(cents)}
    </Text>
  );
}

export function BillComparison({ bill }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const comparison = useBillComparison(bill);
  if (!comparison) {
    return null;
  }
  const { differenceCents, previousMonth, causes, movers } = comparison;
  const trend = TRENDS[Math.sign(differenceCents)];

  return (
    <Card gap="sm">
      <Heading>{t('comparison.title')}</Heading>
      <Row>
        <IconCircle name={trend.icon} tone={trend.tone} />
        <Text fill testID="difference">
          {t(`comparison.${trend.name}`, {
            amount: formatMoney(Math.abs(differenceCents)),
            month: format.month(previousMonth),
          })}
        </Text>
      </Row>
      {causes.map(({ cause, amountCents, lineCount }) => (
        <PairRow
          key={cause}
          testID="cause"
          trailing={<Change cents={amountCents} />}
        >
          <Text color="secondary">
            {t(`comparison.causes.${cause}`, {
              lines: format.number(lineCount ?? 0),
            })}
          </Text>
        </PairRow>
      ))}
      {movers.length > 0 && (
        <>
          <Divider />
          <Text variant="label">{t('comparison.movers')}</Text>
        </>
      )}
      {movers.map(({ line, amountCents }) => (
        <Touchable
          key={line.id}
          testID="mover"
          onPress={() => open('LineDetail', { lineId: line.id })}
        >
          <PairRow trailing={<Change cents={amountCents} />}>
            <Text>{formatPhone(line.msisdn)}</Text>
            <Caption>{line.holderLabel}</Caption>
          </PairRow>
        </Touchable>
      ))}
    </Card>
  );
}
