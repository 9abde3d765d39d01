import { isBusinessDay, visitDateRange } from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Calendar } from '../../Components/Calendar';
import { Sheet } from '../../Components/Sheet';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { PickField } from './PickField';

export function VisitDateField({ value, onChange, error }) {
  const { t, format } = useWords();
  const range = visitDateRange(useNow());
  const [isPicking, setIsPicking] = useState(false);

  function pick(day) {
    onChange(day);
    setIsPicking(false);
  }

  return (
    <>
      <PickField
        label={t('support.preferredDate')}
        icon="calendar-outline"
        value={value && format.dayWithWeekday(value)}
        placeholder={t('support.noPreference')}
        hint={t('support.dateHint')}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet
          title={t('support.preferredDate')}
          onClose={() => setIsPicking(false)}
        >
          <Calendar
            {...range}
            isAllowed={isBusinessDay}
            value={value}
            onChange={pick}
          />
          <Button
            variant="plain"
            title={t('support.noPreference')}
            onPress={() => pick(null)}
          />
        </Sheet>
      )}
    </>
  );
}
