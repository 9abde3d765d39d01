import { compactCode } from './text.js';

export function luhnCheckDigit(digits) {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

export function parseIccid(typed) {
  // Some SIMs print a padding F after 19 digits.
  const value = compactCode(typed).replace(/f$/i, '');
  if (!/^\d{19,20}$/.test(value)) {
    return { error: 'iccidFormat' };
  }
  return luhnCheckDigit(value.slice(0, -1)) === value.slice(-1)
    ? { value }
    : { error: 'iccidCheckDigit' };
}
