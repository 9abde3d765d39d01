import { useCallback, useEffect, useRef, useState } from 'react';
import { useWords } from '../Hooks/useWords';
import { EmptyState } from './EmptyState';
import { LineRow } from './LineRow';
import { List, positionOf } from './List';

const DRAW_DISTANCE = 400;

/** Search results, which return to the top whenever `search` changes. */
export function LineList({ lines, search, onPick, ...props }) {
  const { t } = useWords();
  const list = useRef(null);
  // Each keystroke redraws every mounted row, so none is drawn past the edge until the results are scrolled.
  const [scrolledSearch, setScrolledSearch] = useState(null);
  const renderItem = useCallback(
    ({ item }) => <LineRow line={item} onPress={onPick} />,
    [onPick],
  );

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <List
      ref={list}
      data={lines}
      keyExtractor={positionOf}
      drawDistance={scrolledSearch === search ? DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) =>
        nativeEvent.contentOffset.y > 0 && setScrolledSearch(search)
      }
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon="cellphone-off"
          title={t('lines.none')}
          text={t('lines.noneHint')}
        />
      }
      {...props}
    />
  );
}
