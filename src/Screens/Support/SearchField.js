import { useState } from 'react';
import { SearchBar } from '../../Components/SearchBar';
import { Sheet } from '../../Components/Sheet';
import { useWords } from '../../Hooks/useWords';
import { PickField } from './PickField';

/** A field whose value is found by search. Its child draws the results from `{query, onPick}`. */
export function SearchField({ onChange, children, ...field }) {
  const { t } = useWords();
  const [query, setQuery] = useState(null);

  function onPick({ id }) {
    onChange(id);
    setQuery(null);
  }

  return (
    <>
      <PickField {...field} onPress={() => setQuery('')} />
      {query !== null && (
        <Sheet tall title={field.placeholder} onClose={() => setQuery(null)}>
          <SearchBar
            label={t('lines.search')}
            value={query}
            onChangeText={setQuery}
          />
          {children({ query, onPick })}
        </Sheet>
      )}
    </>
  );
}
