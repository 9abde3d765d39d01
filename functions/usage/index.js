import { companyPath } from '../company/paths.js';
import { cycleOf, sumUsage, usageIdOf } from '../domain/index.js';
import { shardOf } from '../firestore/shardOf.js';
import {
  refreshOverviews,
  relabelOverviews,
  USAGE_SHARDS,
} from './overviews.js';

const usageRecordType = {
  path: ({ feedId, id }) => companyPath(feedId, 'usage', id),

  prepare({ id, data: { lineId, cycleStart, days } }) {
    const { end } = cycleOf(cycleStart);
    const dates = new Set(
      days
        .map(day => day.date)
        .filter(date => date >= cycleStart && date <= end),
    );
    if (dates.size !== days.length) {
      return { fault: 'days repeat or fall outside the cycle' };
    }
    return id === usageIdOf(lineId, cycleStart)
      ? {}
      : { fault: 'id is not lineId:cycleStart' };
  },

  toDocument: ({ data }) => ({
    ...data,
    // As text, which Firestore neither indexes field by field nor decodes slowly.
    days: JSON.stringify(data.days),
    dataMb: sumUsage(data.days.map(day => day.dataMb)),
    voiceMin: sumUsage(data.days.map(day => day.voiceMin)),
    shard: shardOf(data.lineId, USAGE_SHARDS),
  }),

  stale(_, before, after) {
    const changed = after ?? before;
    return changed
      ? [['usageShards', `${changed.cycleStart} ${changed.shard}`]]
      : [];
  },
};

export const usage = ({ db }) => ({
  recordTypes: { usage: usageRecordType },
  refreshers: {
    usageShards: (companyId, keys) => refreshOverviews(db, companyId, keys),
    lineRows: (companyId, lineIds) => relabelOverviews(db, companyId, lineIds),
  },
});
