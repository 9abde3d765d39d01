// Rows travel as arrays inside one JSON string, which Firestore decodes
// several times faster than maps. A new column goes at the end.
const COLUMNS = [
  'id',
  'msisdn',
  'holderLabel',
  'status',
  'roamingEnabled',
  'roamingUntil',
];

export const packDirectory = lines =>
  JSON.stringify(
    lines.map(line => COLUMNS.map(column => line[column] ?? null)),
  );

export const unpackDirectory = packed =>
  JSON.parse(packed).map(values => {
    const line = {};
    COLUMNS.forEach((column, index) => {
      line[column] = values[index] ?? null;
    });
    return line;
  });

export const isRoaming = line =>
  line.roamingEnabled && line.status !== 'cancelled';

export function countLines(lines) {
  const counts = {
    all: lines.length,
    active: 0,
    suspended: 0,
    cancelled: 0,
    roaming: 0,
  };
  for (const line of lines) {
    counts[line.status] += 1;
    counts.roaming += isRoaming(line) ? 1 : 0;
  }
  return counts;
}
