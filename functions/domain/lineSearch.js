import { isRoaming } from './directory.js';
import { digitsOf, foldText } from './text.js';

const NUMBER_LIKE = /^[\d\s+().-]+$/;

export const LINE_FILTERS = {
  all: () => true,
  active: line => line.status === 'active',
  suspended: line => line.status === 'suspended',
  cancelled: line => line.status === 'cancelled',
  roaming: isRoaming,
  roamingWithoutEnd: line => isRoaming(line) && !line.roamingUntil,
};

/** Sorts the lines and does once the work that every keystroke would repeat. */
export const indexLines = lines =>
  lines
    .map(line => {
      const foldedLabel = foldText(line.holderLabel);
      const national = line.msisdn.replace(/^\+(55)?/, '');
      return {
        ...line,
        foldedLabel,
        national,
        sortKey: `${foldedLabel || '\uffff'} ${national}`,
      };
    })
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));

function numberMatcher(typed) {
  const digits = digitsOf(typed);
  if (/^\(?\+/.test(typed)) {
    return line => line.msisdn.startsWith(`+${digits}`);
  }
  // A leading 55 or 0 may be a country, trunk or carrier code, or part of the number.
  const starts = [/^(?:00)?550?(.+)/, /^0(.+)/, /^0\d\d(.{2,})/].flatMap(
    prefix => digits.match(prefix)?.[1] ?? [],
  );
  return ({ national }) =>
    national.includes(digits) ||
    starts.some(start => national.startsWith(start));
}

export function searchLines(indexedLines, query) {
  const text = foldText(query);
  const matchesNumber = NUMBER_LIKE.test(text)
    ? numberMatcher(text)
    : () => false;
  const words = text
    .split(/\s+/)
    .map(word => ({ word, digits: NUMBER_LIKE.test(word) && digitsOf(word) }));
  const mixesNameAndNumber = !NUMBER_LIKE.test(text);

  return indexedLines.filter(
    line =>
      matchesNumber(line) ||
      words.every(
        ({ word, digits }) =>
          line.foldedLabel.includes(word) ||
          (mixesNameAndNumber && digits && line.msisdn.includes(digits)),
      ),
  );
}
