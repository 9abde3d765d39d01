import { roamingEndRange } from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Calendar } from '../../Components/Calendar';
import { Note } from '../../Components/Note';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { useSetRoamingEnd } from '../../Hooks/useLines';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';

export function RoamingEndSheet({ line, onClose }) {
  const { t } = useWords();
  const setEnd = useSetRoamingEnd(line.id);
  const [day, setDay] = useState(line.roamingUntil);
  const save = async lastDay => (await setEnd.run(lastDay)) && onClose();

  return (
    <Sheet title={t('roaming.lastDay')} onClose={onClose}>
      <Text color="secondary">{t('roaming.endHint')}</Text>
      <Calendar {...roamingEndRange(useNow())} value={day} onChange={setDay} />
      <Note tone="danger" text={setEnd.error} />
      <Button
        title={t('common.save')}
        needsNetwork
        disabled={!day}
        busy={setEnd.busy}
        onPress={() => save(day)}
      />
      {line.roamingUntil && (
        <Button
          variant="plain"
          title={t('common.removeDate')}
          needsNetwork
          disabled={setEnd.busy}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}
