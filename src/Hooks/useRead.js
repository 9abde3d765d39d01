import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  copyKey,
  copyReleased,
  copyWanted,
  listenersRestarted,
} from '../Redux/slices/copiesSlice';
import { useMembership } from './useMembership';

const oldest = times => (times.length > 0 ? Math.min(...times) : null);

/** Holds exactly these keys, without letting go of those that stay when the list changes. */
function useWanted(keys) {
  const dispatch = useDispatch();
  const held = useRef(new Set());

  useEffect(() => {
    const wanted = new Set(keys);
    keys
      .filter(key => !held.current.has(key))
      .forEach(key => dispatch(copyWanted(key)));
    [...held.current]
      .filter(key => !wanted.has(key))
      .forEach(key => dispatch(copyReleased({ key, now: Date.now() })));
    held.current = wanted;
  });

  useEffect(
    () => () => {
      held.current.forEach(key =>
        dispatch(copyReleased({ key, now: Date.now() })),
      );
      held.current = new Set();
    },
    [dispatch],
  );
}

/** The copies of several reads, each `[name, ...args]`; `data` has undefined for one not here yet. */
export function useCopies(reads) {
  const dispatch = useDispatch();
  const membership = useMembership();
  const keys = reads.map(read => copyKey(membership, read));
  useWanted(keys);

  return {
    data: useSelector(
      ({ copies }) => keys.map(key => copies.data[key]),
      shallowEqual,
    ),
    failed: useSelector(({ copies }) =>
      keys
        .map(key => !(key in copies.data) && copies.errors[key])
        .find(Boolean),
    ),
    updatedAt: useSelector(({ copies }) =>
      oldest(
        keys
          .filter(key => key in copies.data && !copies.live[key])
          .map(key => copies.confirmedAt[key]),
      ),
    ),
    retry: () => dispatch(listenersRestarted()),
  };
}

/**
 * One of the api's reads: the saved copy at once, then whatever the server confirms.
 * `failed` is an error code, and `updatedAt` is null while the copy is live.
 * It waits for a `name`, and for the company's first import, so empty means empty.
 */
export function useRead(name, ...args) {
  const firstImport = useCopies([['firstImport']]);
  const [imported] = firstImport.data;
  const copy = useCopies(
    name && imported?.refusal === null ? [[name, ...args]] : [],
  );
  const [data] = copy.data;
  const failed = imported?.refusal ?? firstImport.failed ?? copy.failed;
  return {
    ...copy,
    data,
    failed,
    loading: data === undefined && !failed,
    importing: imported === null,
  };
}

/** Several reads as one, whose data is `shape(...theirData)` once they have all arrived. */
export function joinReads(reads, shape) {
  const hasAll = reads.every(read => read.data !== undefined);
  const failed = reads.find(read => read.failed)?.failed;
  return {
    ...reads[0],
    data: hasAll ? shape(...reads.map(read => read.data)) : undefined,
    failed,
    loading: !hasAll && !failed,
    updatedAt: oldest(reads.map(read => read.updatedAt).filter(Boolean)),
  };
}
