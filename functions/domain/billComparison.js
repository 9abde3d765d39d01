import { CHARGE_CATEGORIES, sumCents } from './bills.js';

const MOVERS_SHOWN = 5;

const linesOf = rows =>
  new Map(rows.filter(row => row.line).map(({ line }) => [line.id, line]));

/**
 * Why a bill differs from the one before, given the rows of each. Every charge
 * counts towards exactly one cause, so the causes add up to the difference.
 */
export function compareBills(previousRows, currentRows) {
  const previousLines = linesOf(previousRows);
  const currentLines = linesOf(currentRows);
  const byCause = new Map(
    ['linesAdded', 'linesRemoved', ...CHARGE_CATEGORIES].map(cause => [
      cause,
      0,
    ]),
  );
  const byLine = new Map();
  const add = (totals, key, cents) =>
    totals.set(key, (totals.get(key) ?? 0) + cents);

  function tally(rows, sign, otherBillLines, causeWhenAbsent) {
    for (const { lineId, category, amountCents } of rows.filter(
      row => !row.isHeading,
    )) {
      add(
        byCause,
        lineId && !otherBillLines.has(lineId) ? causeWhenAbsent : category,
        sign * amountCents,
      );
      add(byLine, lineId, sign * amountCents);
    }
  }
  tally(currentRows, 1, previousLines, 'linesAdded');
  tally(previousRows, -1, currentLines, 'linesRemoved');

  const countOnlyIn = (lines, others) =>
    [...lines.keys()].filter(id => !others.has(id)).length;
  const lineCounts = {
    linesAdded: countOnlyIn(currentLines, previousLines),
    linesRemoved: countOnlyIn(previousLines, currentLines),
  };
  const causes = [...byCause]
    .map(([cause, amountCents]) => ({
      cause,
      amountCents,
      lineCount: lineCounts[cause] ?? null,
    }))
    .filter(each => each.amountCents !== 0);

  return {
    differenceCents: sumCents(causes),
    causes,
    movers: [...byLine]
      .filter(([lineId, amountCents]) => lineId && amountCents !== 0)
      .sort(([, a], [, b]) => Math.abs(b) - Math.abs(a))
      .slice(0, MOVERS_SHOWN)
      .map(([id, amountCents]) => ({
        line: currentLines.get(id) ?? previousLines.get(id),
        amountCents,
      })),
  };
}
