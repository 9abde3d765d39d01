import { isTakingLong } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { Page } from '../../Components/Page';
import { FactRow } from '../../Components/Rows';
import { Screen } from '../../Components/Screen';
import { SupportContact } from '../../Components/SupportContact';
import { Caption, Heading, Text } from '../../Components/Text';
import { TimelineEntry } from '../../Components/Timeline';
import { STATUS_TONES } from '../../Constants/statusTones';
import { useNow } from '../../Hooks/usePhone';
import { useTicket } from '../../Hooks/useSupport';
import { useWords } from '../../Hooks/useWords';
import { Protocol } from './Protocol';
import { TicketHeadline } from './TicketRow';
import { VisitCard } from './VisitCard';

function DeliveryNote({ ticket: { delivery, reason, createdAt } }) {
  const { t, explain } = useWords();
  const isSlow = isTakingLong(createdAt, useNow());
  if (delivery === 'refused') {
    return (
      <Note tone="danger" text={`${t('support.refused')} ${explain(reason)}`} />
    );
  }
  return (
    delivery === 'pending' && (
      <Note
        tone="warning"
        icon="clock-outline"
        text={t(isSlow ? 'support.slowDelivery' : 'support.notDelivered')}
      />
    )
  );
}

export function TicketDetailScreen({ route }) {
  const { t, format } = useWords();

  return (
    <Screen
      title={t('screens.TicketDetail')}
      read={useTicket(route.params.ticketId)}
    >
      {({ ticket, visits }) => (
        <Page>
          <DeliveryNote ticket={ticket} />
          <Card gap="sm">
            <TicketHeadline ticket={ticket} />
            <Divider />
            <Text>{ticket.description}</Text>
            {ticket.requesterName && (
              <FactRow
                label={t('support.openedBy')}
                value={ticket.requesterName}
              />
            )}
            {ticket.preferredDate && (
              <FactRow
                label={t('support.preferredDate')}
                value={format.day(ticket.preferredDate)}
              />
            )}
            <Protocol protocol={ticket.protocol} />
          </Card>
          {visits.length > 0 && <Heading>{t('visits.title')}</Heading>}
          {visits.map(visit => (
            <VisitCard key={visit.id} visit={visit} />
          ))}
          <Heading>{t('support.timeline')}</Heading>
          <Card gap="none" testID="timeline">
            {ticket.history.map(({ status, at, note }, index) => (
              <TimelineEntry
                key={index}
                tone={STATUS_TONES.ticket[status]}
                isLast={index === ticket.history.length - 1}
              >
                <Text variant="label">{t(`status.ticket.${status}`)}</Text>
                {Boolean(note) && <Text>{note}</Text>}
                <Caption>{format.dayAndTime(at)}</Caption>
              </TimelineEntry>
            ))}
          </Card>
          <SupportContact />
        </Page>
      )}
    </Screen>
  );
}
