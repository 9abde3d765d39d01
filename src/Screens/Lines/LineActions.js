import { formatPhone, readOnlyFault } from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Note } from '../../Components/Note';
import { ActionRow } from '../../Components/Rows';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { STATUS_TONES } from '../../Constants/statusTones';
import { useLatestSimSwap, useLineOrder } from '../../Hooks/useLines';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

const STATUS_CHANGES = {
  suspend: { icon: 'pause-circle-outline', tone: 'danger' },
  reactivate: { icon: 'play-circle-outline', tone: 'success' },
};

function StatusChange({ line }) {
  const { t } = useWords();
  const { pending, place } = useLineOrder(line, 'status');
  // Held here, so that another manager's change cannot turn an open confirmation into its opposite.
  const [confirming, setConfirming] = useState(null);
  const kind = line.status === 'suspended' ? 'reactivate' : 'suspend';
  const close = () => setConfirming(null);

  function confirm() {
    place(confirming);
    close();
  }

  return (
    <>
      <ActionRow
        {...STATUS_CHANGES[kind]}
        label={t(`lines.${kind}.action`)}
        needsNetwork
        disabled={pending || readOnlyFault(line)}
        onPress={() => setConfirming(kind)}
      />
      <Note
        tone="warning"
        icon="clock-outline"
        text={pending && t(`lines.${pending.kind}.pending`)}
      />
      {confirming && (
        <Sheet title={t(`lines.${confirming}.question`)} onClose={close}>
          <Text variant="strong">
            {[formatPhone(line.msisdn), line.holderLabel]
              .filter(Boolean)
              .join('\n')}
          </Text>
          <Text color="secondary">{t(`lines.${confirming}.effect`)}</Text>
          <Button
            title={t(`lines.${confirming}.action`)}
            needsNetwork
            onPress={confirm}
          />
          <Button variant="plain" title={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

export function LineActions({ line }) {
  const { t } = useWords();
  const open = useOpenScreen();
  const swap = useLatestSimSwap(line.id);
  const { pending } = useLineOrder(line, 'sim');
  const lineId = line.id;

  return (
    <Card gap="sm">
      <StatusChange line={line} />
      <ActionRow
        icon="pencil-outline"
        label={t('screens.RenameLine')}
        needsNetwork
        disabled={readOnlyFault(line)}
        onPress={() => open('RenameLine', { lineId })}
      />
      <ActionRow
        icon="sim-outline"
        label={t('screens.SimSwap')}
        needsNetwork
        disabled={
          readOnlyFault(line) || pending || swap?.status === 'requested'
        }
        onPress={() => open('SimSwap', { lineId })}
      />
      {pending ? (
        <Note tone="warning" icon="clock-outline" text={t('simSwap.pending')} />
      ) : (
        swap && (
          <Note
            tone={STATUS_TONES.simSwap[swap.status]}
            text={t(`simSwap.${swap.status}`, {
              digits: swap.newIccid.slice(-4),
            })}
          />
        )
      )}
      <ActionRow
        icon="lifebuoy"
        label={t('lines.report')}
        onPress={() => open('NewTicket', { prefill: { serviceRef: lineId } })}
      />
    </Card>
  );
}
