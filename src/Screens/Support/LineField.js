import { formatPhone, searchLines } from '@alinha/functions/domain';
import { LineList } from '../../Components/LineList';
import { Loaded } from '../../Components/Screen';
import { useDirectory, useLine } from '../../Hooks/useLines';
import { useWords } from '../../Hooks/useWords';
import { SearchField } from './SearchField';

function FoundLines({ query, onPick }) {
  return (
    <Loaded read={useDirectory()}>
      {lines => (
        <LineList
          lines={searchLines(lines, query)}
          search={query}
          onPick={onPick}
        />
      )}
    </Loaded>
  );
}

export function LineField({ lineId, ...field }) {
  const { t } = useWords();
  const { data: line } = useLine(lineId);
  return (
    <SearchField
      {...field}
      label={t('screens.LineDetail')}
      icon="cellphone"
      value={
        line &&
        [formatPhone(line.msisdn), line.holderLabel].filter(Boolean).join(' · ')
      }
      placeholder={t('support.chooseLine')}
    >
      {search => <FoundLines {...search} />}
    </SearchField>
  );
}
