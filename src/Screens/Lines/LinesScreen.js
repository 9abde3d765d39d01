import { LINE_FILTERS, searchLines } from '@alinha/functions/domain';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../Components/ChoiceChips';
import { LineList } from '../../Components/LineList';
import { Note } from '../../Components/Note';
import { Screen } from '../../Components/Screen';
import { SearchBar } from '../../Components/SearchBar';
import { useDirectory } from '../../Hooks/useLines';
import { useListChoice } from '../../Hooks/useListChoice';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

const FILTERS = Object.keys(LINE_FILTERS);

function SearchableLines({ lines }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const [filter, setFilter] = useListChoice('filter', 'all');
  const [query, setQuery] = useListChoice('query', '');
  const byFilter = useMemo(() => {
    const found = searchLines(lines, query);
    return Object.fromEntries(
      FILTERS.map(name => [name, found.filter(LINE_FILTERS[name])]),
    );
  }, [lines, query]);
  const openLine = useCallback(
    line => open('LineDetail', { lineId: line.id }),
    [open],
  );
  const note = useMemo(() => <Note text={t('common.fixedComingSoon')} />, [t]);

  return (
    <>
      <SearchBar
        label={t('lines.search')}
        value={query}
        onChangeText={setQuery}
      >
        <ChoiceChips
          scrolls
          label={t('common.filter')}
          options={FILTERS}
          labelOf={name =>
            `${t(`lines.filters.${name}`)} ${format.number(
              byFilter[name].length,
            )}`
          }
          value={filter}
          onChange={setFilter}
        />
      </SearchBar>
      <LineList
        lines={byFilter[filter]}
        search={`${filter} ${query}`}
        onPick={openLine}
        ListHeaderComponent={note}
        ListHeaderComponentStyle={styles.note}
      />
    </>
  );
}

export function LinesScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('screens.Lines')} read={useDirectory()}>
      {lines => <SearchableLines lines={lines} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: 12 },
});
