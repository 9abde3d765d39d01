import { LINE_FILTERS } from '@alinha/functions/domain';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../Components/ChoiceChips';
import { LineList } from '../../Components/LineList';
import { Note } from '../../Components/Note';
import { Screen } from '../../Components/Screen';
import { SearchBar } from '../../Components/SearchBar';
import { useLineSearch } from '../../Hooks/useLines';
import { useListChoices } from '../../Hooks/useListChoices';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

const FILTERS = Object.keys(LINE_FILTERS);

export function LinesScreen() {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const [{ filter, query }, choose] = useListChoices({
    filter: 'all',
    query: '',
  });
  const found = useLineSearch(query);
  const byFilter = useMemo(
    () =>
      Object.fromEntries(
        FILTERS.map(name => [name, found.data?.filter(LINE_FILTERS[name])]),
      ),
    [found.data],
  );
  const openLine = useCallback(
    line => open('LineDetail', { lineId: line.id }),
    [open],
  );

  return (
    <Screen title={t('screens.Lines')} read={found}>
      {() => (
        <>
          <SearchBar
            label={t('lines.search')}
            value={query}
            onChangeText={choose('query')}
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
              onChange={choose('filter')}
            />
          </SearchBar>
          <LineList
            lines={byFilter[filter]}
            search={`${filter} ${query}`}
            onPick={openLine}
            ListHeaderComponent={<Note text={t('common.fixedComingSoon')} />}
            ListHeaderComponentStyle={styles.note}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: 12 },
});
