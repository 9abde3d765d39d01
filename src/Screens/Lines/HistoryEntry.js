import { formatMoney } from '@alinha/functions/domain';
import { StatusChip } from '../../Components/Chip';
import { Row } from '../../Components/Layout';
import { Caption, Text } from '../../Components/Text';
import { TimelineEntry } from '../../Components/Timeline';
import { STATUS_TONES } from '../../Constants/statusTones';
import { useWords } from '../../Hooks/useWords';
import { changeNameOf } from '../../Utils/sentences';

const DETAILS = {
  rename: ({ holderLabel }) => holderLabel,
  purchase: ({ name, priceCents }) => `${name} · ${formatMoney(priceCents)}`,
  simSwap: ({ newIccid }, { t }) =>
    t('lines.simEnding', { digits: newIccid.slice(-4) }),
  roamingEnd: ({ lastDay }, { t, format }) =>
    lastDay ? format.day(lastDay) : t('roaming.noEnd'),
};

export function HistoryEntry({
  entry: { kind, params, status, swapStatus, reason, userName, createdAt },
  isLast,
}) {
  const words = useWords();
  const { t, format, explain } = words;
  // A swap's order is done as soon as the swap is requested; what matters is how the swap ends.
  const outcome = swapStatus
    ? { of: 'simSwap', status: swapStatus }
    : { of: 'order', status };

  return (
    <TimelineEntry
      tone={STATUS_TONES[outcome.of][outcome.status]}
      isLast={isLast}
    >
      <Row spread wrap testID="change">
        <Text variant="label">
          {t(`changes.${changeNameOf(kind, params)}`)}
        </Text>
        <StatusChip {...outcome} />
      </Row>
      {DETAILS[kind] && <Text>{DETAILS[kind](params, words)}</Text>}
      {reason && <Caption color="danger">{explain(reason)}</Caption>}
      <Caption>
        {userName ?? t('history.automatic')} · {format.dayAndTime(createdAt)}
      </Caption>
    </TimelineEntry>
  );
}
