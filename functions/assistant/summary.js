import { companyPath } from '../company/paths.js';
import {
  balanceOf,
  BILLS_SHOWN,
  billStatus,
  countLines,
  cycleOf,
  forecastData,
  formatMoney,
  formatPhone,
  indexLines,
  isRoaming,
  saoPauloDay,
  searchLines,
  unpackDirectory,
  usageIdOf,
} from '../domain/index.js';
import { readDocument, readRows } from '../firestore/documents.js';
import { linePath } from '../lines/lineDocuments.js';

const MAX_TICKETS = 10;
const MAX_LINES = 10;
const MAX_SEARCH_WORDS = 20;

async function describeLine(db, companyId, id, now) {
  const line = await readDocument(db, linePath(companyId, id));
  const usage =
    line &&
    (await readDocument(
      db,
      companyPath(companyId, 'usage', usageIdOf(id, line.cycleStart)),
    ));
  return (
    line && {
      id,
      number: formatPhone(line.msisdn),
      label: line.holderLabel,
      plan: line.planName,
      status: line.status,
      roaming: isRoaming(line),
      dataUsedMb: usage?.dataMb ?? 0,
      dataAllowanceMb: line.dataAllowanceMb,
      dataRunsOutOn:
        (usage && forecastData(usage, line.dataAllowanceMb, now)?.runsOutOn) ??
        null,
      voiceUsedMin: usage?.voiceMin ?? 0,
      voiceAllowanceMin: line.voiceAllowanceMin,
      resetsOn: cycleOf(line.cycleStart).resetsOn,
    }
  );
}

const describeBill = (bill, now) => ({
  id: bill.id,
  month: bill.referenceMonth,
  total: formatMoney(bill.amountCents),
  balance: formatMoney(balanceOf(bill)),
  dueDate: bill.dueDate,
  status: billStatus(bill, now),
});

const describeTicket = ({
  id,
  protocol,
  category,
  status,
  serviceLabel,
  createdAt,
}) => ({
  id,
  protocol,
  category,
  status,
  service: serviceLabel,
  openedOn: saoPauloDay(createdAt),
});

/** Lines that the question names come first, a rare word counting for more; then those roaming. */
function linesOfInterest(directory, question) {
  const lines = indexLines(directory);
  const scores = new Map(lines.filter(isRoaming).map(line => [line.id, 0]));
  for (const word of (question.match(/\p{L}{3,}|\d{4,}/gu) ?? []).slice(
    0,
    MAX_SEARCH_WORDS,
  )) {
    const found = searchLines(lines, word);
    found.forEach(({ id }) =>
      scores.set(id, (scores.get(id) ?? 0) + 1 / found.length),
    );
  }
  return [...scores]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_LINES)
    .map(([id]) => id);
}

/** What the model is told: bounded, and only what this membership may read. */
export async function summarize(
  db,
  { role, companyId, lineId, userId },
  question,
  now,
) {
  const collection = name => db.collection(companyPath(companyId, name));
  const describeLines = async ids =>
    (
      await Promise.all(ids.map(id => describeLine(db, companyId, id, now)))
    ).filter(Boolean);
  const latestTickets = async query =>
    (await readRows(query.orderBy('createdAt', 'desc').limit(MAX_TICKETS))).map(
      describeTicket,
    );
  const today = saoPauloDay(now);

  if (role === 'employee') {
    const [lines, tickets] = await Promise.all([
      describeLines([lineId]),
      latestTickets(
        collection('tickets')
          .where('requesterId', '==', userId)
          .where('lineId', '==', lineId),
      ),
    ]);
    return { role, today, lines, tickets };
  }

  const [shards, bills, tickets] = await Promise.all([
    readRows(collection('directory')),
    readRows(
      collection('bills').orderBy('referenceMonth', 'desc').limit(BILLS_SHOWN),
    ),
    latestTickets(collection('tickets')),
  ]);
  const directory = shards.flatMap(shard => unpackDirectory(shard.rows));
  return {
    role,
    today,
    bills: bills.map(bill => describeBill(bill, now)),
    lineCounts: countLines(directory),
    lines: await describeLines(linesOfInterest(directory, question)),
    tickets,
  };
}
