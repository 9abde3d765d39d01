import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { Row } from '../../Components/Layout';
import { Caption, Text } from '../../Components/Text';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

export function TicketHeadline({ ticket }) {
  const { t } = useWords();
  return (
    <>
      <Row spread wrap>
        {/* A ticket opened through another channel may have a category of the carrier's own. */}
        <Text variant="strong">
          {t([`categories.${ticket.category}`, 'categories.other'])}
        </Text>
        <StatusChip of="ticket" status={ticket.status} />
      </Row>
      <Text>{ticket.serviceLabel ?? t(`services.${ticket.serviceType}`)}</Text>
    </>
  );
}

export function TicketRow({ ticket }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  return (
    <Card
      gap="xs"
      testID="ticket"
      onPress={() => open('TicketDetail', { ticketId: ticket.id })}
    >
      <TicketHeadline ticket={ticket} />
      <Row spread wrap>
        <Caption>{ticket.protocol}</Caption>
        <Caption>{format.dayOf(ticket.createdAt)}</Caption>
      </Row>
      {ticket.delivery === 'pending' && (
        <Caption color="warning">{t('support.onItsWay')}</Caption>
      )}
    </Card>
  );
}
