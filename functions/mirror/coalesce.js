/** Runs `task(key)` one at a time for each key; all who ask meanwhile share the next run. */
export function coalesce(task) {
  const running = new Map();
  const waiting = new Map();

  return function run(key) {
    if (!running.has(key)) {
      running.set(
        key,
        task(key).finally(() => running.delete(key)),
      );
      return running.get(key);
    }
    if (!waiting.has(key)) {
      const runAgain = () => {
        waiting.delete(key);
        return run(key);
      };
      waiting.set(key, running.get(key).then(runAgain, runAgain));
    }
    return waiting.get(key);
  };
}
