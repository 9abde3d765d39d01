import { useCallback, useEffect, useRef } from 'react';
import { useWords } from '../Hooks/useWords';
import { EmptyState } from './EmptyState';
import { LineRow } from './LineRow';
import { List } from './List';

/** Search results, which return to the top whenever `search` changes. */
export function LineList({ lines, search, onPick, ...props }) {
  const { t } = useWords();
  const list = useRef(null);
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
