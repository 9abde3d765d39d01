// Direction marks and zero-width spaces ride along when text is pasted.
const INVISIBLE =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** A typed or pasted number or code, with plain digits, spaces and dashes. */
export const cleanCode = text =>
  text.normalize('NFKC').replace(INVISIBLE, '').replace(DASHES, '-').trim();

/** Free text as it is counted and stored. */
export const cleanText = text =>
  text
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROLS, '')
    .replace(SURROGATES, units => (units.length === 2 ? units : ''))
    .normalize('NFC')
    .trim();

/** Counts code points, which Hermes and Node agree on. */
export const textLength = text => Array.from(cleanText(text)).length;

export const foldText = text =>
  cleanCode(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const digitsOf = text => text.replace(/\D/g, '');

/** A code without the spaces, dots and dashes that group its characters. */
export const compactCode = text => cleanCode(text).replace(/[\s.-]/g, '');

/** For required text: the `missing` or `tooLong` code, or null. */
export function lengthFault(text, max, { missing, tooLong }) {
  const length = textLength(text);
  if (length === 0) {
    return missing;
  }
  return length > max ? tooLong : null;
}
