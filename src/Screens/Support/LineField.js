import { formatPhone, searchLines } from '@alinha/functions/domain';
import { useState } from 'react';
import { LineList } from '../../Components/LineList';
import { Loaded } from '../../Components/Screen';
import { SearchBar } from '../../Components/SearchBar';
import { Sheet } from '../../Components/Sheet';
import { useDirectory, useLine } from '../../Hooks/useLines';
import { useWords } from '../../Hooks/useWords';
import { PickField } from './PickField';

function LinePicker({ onPick, onClose }) {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  return (
    <Sheet tall title={t('support.chooseLine')} onClose={onClose}>
      <SearchBar
        label={t('lines.search')}
        value={query}
        onChangeText={setQuery}
      />
      <Loaded read={useDirectory()}>
        {lines => (
          <LineList
            lines={searchLines(lines, query)}
            search={query}
            onPick={onPick}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function LineField({ lineId, onChange, error }) {
  const { t } = useWords();
  const { data: line } = useLine(lineId);
  const [isPicking, setIsPicking] = useState(false);

  function pick({ id }) {
    onChange(id);
    setIsPicking(false);
  }

  return (
    <>
      <PickField
        label={t('screens.LineDetail')}
        icon="cellphone"
        value={
          line &&
          [formatPhone(line.msisdn), line.holderLabel]
            .filter(Boolean)
            .join(' · ')
        }
        placeholder={t('support.chooseLine')}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LinePicker onPick={pick} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
