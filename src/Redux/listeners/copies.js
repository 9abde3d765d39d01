import { createCopyStorage } from '../createCopyStorage';
import { launched } from '../events';
import {
  copyConfirmed,
  copyDisconnected,
  copyFailed,
  copyRestored,
  parseCopyKey,
} from '../slices/copiesSlice';
import { selectMembership } from '../slices/sessionSlice';
import { whileWanted } from './whileWanted';

const GIVE_UP_AFTER_MS = 20 * 1000;

const savedKeys = state => Object.keys(state.copies.confirmedAt);

/** One listener for each copy that any screen reads, and the saving of what it confirms. */
export function listenForCopies(startListening, { api, device }) {
  const storage = createCopyStorage(device.storage);

  function follow(key, { dispatch, getState }) {
    const current = () => getState().copies.data[key];
    if (current() === undefined && key in getState().copies.confirmedAt) {
      storage.load(key).then(
        data => dispatch(copyRestored({ key, data })),
        () => {}, // A damaged copy is as good as none.
      );
    }

    const timer = setTimeout(
      () => dispatch(copyFailed({ key, code: 'noReply' })),
      GIVE_UP_AFTER_MS,
    );
    const { name, args } = parseCopyKey(key);
    const stop = api.reads[name](
      selectMembership(getState()),
      ...args,
    )({
      onData(data) {
        clearTimeout(timer);
        const json = JSON.stringify(data);
        const isSame = json === JSON.stringify(current());
        dispatch(
          copyConfirmed({
            key,
            data: isSame ? current() : data,
            now: Date.now(),
          }),
        );
        if (!isSame) {
          // In a full store the older copy must go, or it would pass for this one.
          storage
            .save(key, json)
            .catch(() =>
              storage.keepOnly(
                savedKeys(getState()).filter(each => each !== key),
              ),
            );
        }
      },
      onStale: () => dispatch(copyDisconnected({ key, now: Date.now() })),
      onError({ code }) {
        clearTimeout(timer);
        dispatch(copyFailed({ key, code }));
      },
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }

  whileWanted(startListening, {
    inputs: [state => state.copies.readers, selectMembership],
    keys: (readers, membership) =>
      Object.keys(readers).filter(
        key => parseCopyKey(key).membershipId === membership?.id,
      ),
    start: follow,
  });

  startListening({
    predicate: (action, state, previous) =>
      launched.match(action) ||
      (state.copies.confirmedAt !== previous.copies.confirmedAt &&
        savedKeys(state).length < savedKeys(previous).length),
    effect: (_, { getState }) => storage.keepOnly(savedKeys(getState())),
  });
}
