/** Decides which calls to the carrier go wrong. */
export function createFaults() {
  let queued = [];
  let rule = null;

  return {
    faultFor(operation, params) {
      const index = queued.findIndex(each => each.operation === operation);
      return index >= 0
        ? queued.splice(index, 1)[0]
        : rule?.(operation, params);
    },

    controls: {
      failNext(fault) {
        queued.push({ operation: 'sendOrder', ...fault });
      },
      /** With `only`, just that operation is down. */
      setDown({ down, only }) {
        rule = operation =>
          down && operation === (only ?? operation) ? { fault: 'down' } : null;
      },
      /** For callers in the same process: a function that decides for every call. */
      failWhen(decide) {
        rule = decide;
      },
      clearFaults() {
        queued = [];
        rule = null;
      },
    },
  };
}
