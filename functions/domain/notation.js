// Brazilian notation, the same in both languages, on screen and on paper.

export function formatMoney(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${cents < 0 ? '\u2212' : ''}R$\u00a0${reais},${digits.slice(-2)}`;
}

export const formatPhone = e164 =>
  e164.replace(/^\+55(\d\d)(\d{4,5})(\d{4})$/, '($1) $2-$3');

const CNPJ_PARTS = /^(..)(...)(...)(....)(..)$/;

export const formatCnpj = cnpj => cnpj.replace(CNPJ_PARTS, '$1.$2.$3/$4-$5');

/** Keeps the branch, which is what tells a group's companies apart. */
export const maskCnpj = cnpj => cnpj.replace(CNPJ_PARTS, '$1.•••.•••/$4-••');

export const formatTypedLine = digits =>
  digits.length === 47
    ? digits.replace(
        /^(.{5})(.{5})(.{5})(.{6})(.{5})(.{6})(.)/,
        '$1.$2 $3.$4 $5.$6 $7 ',
      )
    : digits.replace(/(.{11})(.)/g, '$1-$2 ').trim();
