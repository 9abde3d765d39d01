const PAGE_SIZE = 500;

/** Everything that the simulated carrier knows. It outlives a restart of its server. */
export function createWorld(clock) {
  const feeds = new Map();
  const changedFeeds = new Set();
  let version = 0;

  function feedOf(feedId) {
    if (!feeds.has(feedId)) {
      feeds.set(feedId, { log: [], byType: {} });
    }
    return feeds.get(feedId);
  }
  const tableOf = (feedId, type) => (feedOf(feedId).byType[type] ??= new Map());

  function put(feedId, type, id, data) {
    const record = { type, id, version: ++version, data };
    feedOf(feedId).log.push(record);
    tableOf(feedId, type).set(id, record);
    changedFeeds.add(feedId);
    return record;
  }
  const record = (feedId, type, id) => tableOf(feedId, type).get(id);
  const get = (feedId, type, id) => record(feedId, type, id)?.data;

  return {
    clock,
    accounts: new Map(),
    billCharges: new Map(),
    plans: new Map(),
    orders: new Map(),
    redemptions: new Map(),
    /** Package charges and their reversals. */
    ledger: [],

    put,
    get,
    record,
    version: () => version,
    patch: (feedId, type, id, fields) =>
      put(feedId, type, id, { ...get(feedId, type, id), ...fields }),
    list: (feedId, type) =>
      [...tableOf(feedId, type).values()].flatMap(({ id, data }) =>
        data ? { ...data, id } : [],
      ),
    history: feedId => feedOf(feedId).log,

    /** Adds to the feed without changing what is true: a repeat, a late copy or rubbish. */
    publish(feedId, records) {
      feedOf(feedId).log.push(...records);
      changedFeeds.add(feedId);
    },

    page(feedId, cursor = 0) {
      const { log } = feedOf(feedId);
      const records = log.slice(Number(cursor), Number(cursor) + PAGE_SIZE);
      const end = Number(cursor) + records.length;
      return { records, cursor: String(end), hasMore: end < log.length };
    },

    takeChangedFeeds() {
      const feedIds = [...changedFeeds];
      changedFeeds.clear();
      return feedIds;
    },
  };
}
