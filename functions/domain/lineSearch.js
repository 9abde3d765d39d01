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
        foldedLabel,
        national,
        sortKey: `${foldedLabel || '\uffff'} ${national}`,
        ...line,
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

function narrow(lines, term) {
  const matchesNumber = NUMBER_LIKE.test(term) ? numberMatcher(term) : null;
  return lines.filter(
    line => line.foldedLabel.includes(term) || matchesNumber?.(line),
  );
}

/** A number is one term, spaces and all; otherwise every word must match. */
export function searchLines(indexedLines, query) {
  const text = foldText(query);
  return (NUMBER_LIKE.test(text) ? [text] : text.match(/\S+/g) ?? []).reduce(
    narrow,
    indexedLines,
  );
}
