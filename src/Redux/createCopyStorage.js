const PREFIX = 'copy:';

// At most three bytes a character, which keeps each value under Android's safe 1 MB.
const PART_LENGTH = 300000;

const partKey = (key, index) => `${PREFIX}${index}:${key}`;

function split(text) {
  const parts = [];
  for (let start = 0; start < text.length; ) {
    const splitsAnEmoji = /[\udc00-\udfff]/.test(
      text.charAt(start + PART_LENGTH),
    );
    const end = start + PART_LENGTH + (splitsAnEmoji ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Keeps each copy's JSON under keys of its own, so launch reads only what it shows.
 * Calls run in order, so no late write outlives a removal.
 */
export function createCopyStorage(storage) {
  let queue = Promise.resolve();
  function inOrder(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  return {
    // An empty part marks the end, past which parts of a longer, older copy may stand.
    save: (key, json) =>
      inOrder(() =>
        storage.setMany(
          Object.fromEntries(
            [...split(json), ''].map((part, index) => [
              partKey(key, index),
              part,
            ]),
          ),
        ),
      ),

    load: key =>
      inOrder(async () => {
        const parts = [];
        do {
          parts.push(await storage.getItem(partKey(key, parts.length)));
        } while (parts[parts.length - 1]?.length >= PART_LENGTH);
        return JSON.parse(parts.join(''));
      }),

    keepOnly: keys =>
      inOrder(async () => {
        const kept = new Set(keys);
        const stored = (await storage.getAllKeys()).filter(each =>
          each.startsWith(PREFIX),
        );
        await storage.removeMany(
          stored.filter(each => !kept.has(each.replace(/^\w+:\d+:/, ''))),
        );
      }),
  };
}
