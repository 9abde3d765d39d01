import { formatMoney, formatPhone } from '@alinha/functions/domain';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../Components/Chip';
import { Icon } from '../../Components/Icon';
import { Column, Row } from '../../Components/Layout';
import { PairRow } from '../../Components/PairRow';
import { Caption, Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';
import { colors, radius, spacing } from '../../theme';

export function ChargeHeading({ row: { line, amountCents } }) {
  const { t } = useWords();
  return (
    <PairRow
      testID="charge-group"
      style={styles.heading}
      trailing={<Text variant="label">{formatMoney(amountCents)}</Text>}
    >
      <Text variant="label">
        {line ? formatPhone(line.msisdn) : t('bills.accountCharges')}
      </Text>
      {Boolean(line?.holderLabel) && <Caption>{line.holderLabel}</Caption>}
    </PairRow>
  );
}

export function ChargeRow({ bill, charge, ticket, findLine, isLast }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const amount = formatMoney(charge.amountCents);
  const isCredit = charge.amountCents < 0;

  function question() {
    const facts = {
      month: format.month(bill.referenceMonth),
      number: formatPhone(findLine().msisdn),
      charge: charge.description,
      amount,
    };
    open('NewTicket', {
      prefill: {
        serviceRef: charge.lineId,
        category: 'billing',
        description: t('bills.questionText', facts),
        charge: { billId: bill.id, chargeId: charge.id },
      },
    });
  }

  const content = (
    <Column gap="xs" style={styles.content}>
      <PairRow
        trailing={
          <>
            <Text color={isCredit ? 'success' : 'text'}>{amount}</Text>
            {charge.lineId && (
              <Icon
                name={ticket ? 'chevron-right' : 'help-circle-outline'}
                size={18}
                color="primary"
              />
            )}
          </>
        }
      >
        <Text>{charge.description}</Text>
        {isCredit && <Caption color="success">{t('bills.credit')}</Caption>}
      </PairRow>
      {ticket && (
        <Row wrap>
          <Caption>
            {t('support.protocolIs', { protocol: ticket.protocol })}
          </Caption>
          <StatusChip of="ticket" status={ticket.status} />
        </Row>
      )}
    </Column>
  );

  return (
    <View style={[styles.charge, isLast && styles.last]}>
      {charge.lineId ? (
        <Touchable
          testID="charge"
          accessibilityHint={t(
            ticket ? 'support.viewTicket' : 'bills.question',
          )}
          onPress={
            ticket
              ? () => open('TicketDetail', { ticketId: ticket.id })
              : question
          }
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
    backgroundColor: colors.primaryTint,
  },
  charge: {
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
  last: {
    borderBottomLeftRadius: radius.row,
    borderBottomRightRadius: radius.row,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: 12 },
});
