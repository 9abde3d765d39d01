import { isValidBoleto } from '@brazilian-utils/brazilian-utils/is-valid-boleto';
import { compactCode } from './text.js';

/** The 44 digits that the printed bars carry, or null when a check digit is wrong. */
export function barcodeFromTypedLine(typedLine) {
  const digits = compactCode(typedLine);
  if (!/^\d{47,48}$/.test(digits) || !isValidBoleto(digits)) {
    return null;
  }
  return digits.length === 47
    ? digits.replace(/^(.{4})(.{5}).(.{10}).(.{10}).(.{15})$/, '$1$5$2$3$4')
    : digits.replace(/(.{11})./g, '$1');
}

/** What a bank will take for this typed line, or null when the payer fills it in. */
export function amountInTypedLine(typedLine) {
  const barcode = barcodeFromTypedLine(typedLine) ?? '';
  const pattern = barcode.startsWith('8')
    ? /^8.[68].(\d{11})/
    : /^.{9}(\d{10})/;
  return Number(barcode.match(pattern)?.[1]) || null;
}
