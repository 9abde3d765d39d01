import { sumUsage } from '../domain/index.js';

const TOP_LINES = 10;

/** One usage document's share of a company cycle. A line's own cycle may start on another day. */
export function totalsOfUsage(usage, cycle) {
  const days = JSON.parse(usage.days).filter(
    ({ date }) => date >= cycle.start && date <= cycle.end,
  );
  return {
    days,
    top: [
      { lineId: usage.lineId, dataMb: sumUsage(days.map(day => day.dataMb)) },
    ],
    measuredAt: days.length > 0 ? usage.measuredAt : null,
  };
}

function sumBy(entries, key) {
  const totals = new Map();
  entries.forEach(entry =>
    totals.set(entry[key], (totals.get(entry[key]) ?? 0) + entry.dataMb),
  );
  return [...totals].map(([value, total]) => ({
    [key]: value,
    dataMb: sumUsage([total]),
  }));
}

export const mergeTotals = parts => ({
  days: sumBy(
    parts.flatMap(part => part.days),
    'date',
  ).sort((a, b) => (a.date < b.date ? -1 : 1)),
  top: sumBy(
    parts.flatMap(part => part.top),
    'lineId',
  )
    .filter(line => line.dataMb > 0)
    .sort((a, b) => b.dataMb - a.dataMb || (a.lineId < b.lineId ? -1 : 1))
    .slice(0, TOP_LINES),
  measuredAt:
    parts
      .map(part => part.measuredAt)
      .filter(Boolean)
      .sort()
      .at(-1) ?? null,
});
