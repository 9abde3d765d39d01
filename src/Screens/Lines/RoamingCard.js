import { isRoaming, notActiveFault } from '@alinha/functions/domain';
import { useState } from 'react';
import { Card } from '../../Components/Card';
import { ActionRow, SwitchRow } from '../../Components/Rows';
import { Caption } from '../../Components/Text';
import { useLineOrder } from '../../Hooks/useLines';
import { useWords } from '../../Hooks/useWords';
import { RoamingEndSheet } from './RoamingEndSheet';

export function RoamingCard({ line }) {
  const { t, format } = useWords();
  const { pending, place } = useLineOrder(line, 'roaming');
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const isOn = pending ? pending.enabled : isRoaming(line);

  return (
    <Card gap="sm">
      <SwitchRow
        icon="airplane"
        label={t('roaming.title')}
        detail={t(
          `roaming.${pending ? 'pending' : 'state'}.${isOn ? 'on' : 'off'}`,
        )}
        needsNetwork
        disabled={notActiveFault(line)}
        value={isOn}
        pending={Boolean(pending)}
        onChange={enabled => place('roaming', { enabled })}
      />
      {line.status === 'suspended' && (
        <Caption>{t('roaming.activeOnly')}</Caption>
      )}
      {isRoaming(line) && (
        <ActionRow
          icon="calendar-end-outline"
          tone={line.roamingUntil ? 'primary' : 'warning'}
          label={t('roaming.lastDay')}
          detail={
            line.roamingUntil
              ? format.dayWithWeekday(line.roamingUntil)
              : t('roaming.noEnd')
          }
          needsNetwork
          disabled={pending}
          onPress={() => setIsChoosingEnd(true)}
        />
      )}
      {isChoosingEnd && (
        <RoamingEndSheet line={line} onClose={() => setIsChoosingEnd(false)} />
      )}
    </Card>
  );
}
