import { luhnCheckDigit, parseSignInId } from '../../functions/domain/index.js';

export const cnpjFrom = base =>
  Array.from(
    { length: 100 },
    (_, check) => base + String(check).padStart(2, '0'),
  ).find(candidate => parseSignInId(candidate).kind === 'cnpj');

export function randomIccid(random) {
  const base = `895599${random.digits(13)}`;
  return base + luhnCheckDigit(base);
}

export const randomMobile = random =>
  `+55${random.pick([11, 11, 11, 19, 21, 31, 41])}9${random.between(
    6,
    9,
  )}${random.digits(7)}`;
