import { createSelector } from '@reduxjs/toolkit';

/**
 * Keeps one task running for each key that the state asks for. `keys` derives
 * them from `inputs`; `start(key, store)` returns the function that stops one.
 * A restart of the listeners starts them all anew.
 */
export function whileWanted(startListening, { inputs, keys, start }) {
  const selectKeys = createSelector(
    [...inputs, state => state.copies.attempt],
    keys,
  );
  const stops = new Map();
  let attempt;

  startListening({
    predicate: (_, state, previous) =>
      selectKeys(state) !== selectKeys(previous),
    effect(_, store) {
      const state = store.getState();
      const wanted = new Set(selectKeys(state));
      for (const [key, stop] of stops) {
        if (!wanted.has(key) || attempt !== state.copies.attempt) {
          stops.delete(key);
          stop();
        }
      }
      attempt = state.copies.attempt;
      for (const key of wanted) {
        if (!stops.has(key)) {
          stops.set(key, start(key, store));
        }
      }
    },
  });
}
