/** A clock that stands still until it is moved. */
export function createManualClock(start = Date.now()) {
  let now = start;
  let alarms = [];
  const after = (ms, ring) => alarms.push({ at: now + ms, ring });

  return {
    now: () => now,
    wait: ms => new Promise(resolve => after(ms, resolve)),
    timeout(ms) {
      const controller = new AbortController();
      after(ms, () => controller.abort());
      return controller.signal;
    },
    advance(ms) {
      now += ms;
      const due = alarms.filter(alarm => alarm.at <= now);
      alarms = alarms.filter(alarm => alarm.at > now);
      due.forEach(alarm => alarm.ring());
    },
  };
}
