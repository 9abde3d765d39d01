import { ChoiceChips } from '../../Components/ChoiceChips';
import { EmptyState } from '../../Components/EmptyState';
import { List } from '../../Components/List';
import { Loaded } from '../../Components/Screen';
import { SearchBar } from '../../Components/SearchBar';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useListChoice } from '../../Hooks/useListChoice';
import { useTickets } from '../../Hooks/useSupport';
import { useWords } from '../../Hooks/useWords';
import { TicketRow } from './TicketRow';

const FILTERS = ['all', 'open', 'closed'];

const renderTicket = ({ item }) => <TicketRow ticket={item} />;

export function TicketList() {
  const { t } = useWords();
  const [filter, setFilter] = useListChoice('filter', 'all');
  const [query, setQuery] = useListChoice('query', '');
  const tickets = useTickets(filter, query);
  const isSearching = query.trim() !== '';

  return (
    <>
      <SearchBar
        label={t('support.protocol')}
        inputMode="numeric"
        value={query}
        onChangeText={setQuery}
      >
        {!isSearching && (
          <ChoiceChips
            scrolls
            label={t('common.filter')}
            options={FILTERS}
            labelOf={name => t(`support.filters.${name}`)}
            value={filter}
            onChange={setFilter}
          />
        )}
      </SearchBar>
      <Loaded read={tickets}>
        {data => (
          <List
            key={filter}
            data={data}
            renderItem={renderTicket}
            ListEmptyComponent={
              <EmptyState
                icon={SCREEN_ICONS.Support}
                title={t(`support.none.${isSearching ? 'found' : filter}`)}
                text={t(
                  isSearching ? 'support.searchHint' : 'support.noneHint',
                )}
              />
            }
            onEndReached={tickets.loadMore}
          />
        )}
      </Loaded>
    </>
  );
}
