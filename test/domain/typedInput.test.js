import fc from 'fast-check';
import { cnpjFrom } from '../../dev/samples/identifiers.js';
import {
  cleanText,
  labelFault,
  luhnCheckDigit,
  parseIccid,
  parseSignInId,
  textLength,
  ticketFaults,
} from '../../functions/domain/index.js';

const SEEDED = { seed: 2027 };
const NOISE = fc.array(
  fc.constantFrom(
    '',
    '',
    ' ',
    '-',
    '.',
    '\u00a0',
    '\u2011',
    '\u200e',
    '\u202c',
    '\n',
  ),
  { minLength: 24, maxLength: 24 },
);
const pasted = (text, noise) =>
  [...text, ''].map((character, index) => noise[index] + character).join('');

test('any CNPJ reads the same however it is pasted, and not with a wrong check digit', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[0-9A-Z]{11}[A-Z]$/),
      NOISE,
      (base, noise) => {
        const value = cnpjFrom(base);
        expect(parseSignInId(pasted(value.toLowerCase(), noise))).toEqual({
          kind: 'cnpj',
          value,
        });
        expect(
          parseSignInId(value.slice(0, 13) + ((Number(value[13]) + 1) % 10)),
        ).toEqual({ error: 'cnpjInvalid' });
      },
    ),
    SEEDED,
  );
});

test('any phone number reads the same with any prefix and punctuation', () => {
  const national = fc.stringMatching(/^(11|21|55|99)(9[6-9]\d{7}|[2-5]\d{7})$/);
  fc.assert(
    fc.property(
      national,
      fc.constantFrom('', '0', '55', '+55', '+550'),
      NOISE,
      (number, prefix, noise) => {
        expect(parseSignInId(pasted(prefix + number, noise))).toEqual({
          kind: 'phone',
          value: `+55${number}`,
        });
      },
    ),
    SEEDED,
  );
});

test('any ICCID reads the same however it is pasted, and one mistyped digit is caught', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{18,19}$/),
      NOISE,
      fc.nat(17),
      fc.integer({ min: 1, max: 9 }),
      (base, noise, at, by) => {
        const value = base + luhnCheckDigit(base);
        expect(parseIccid(pasted(value, noise))).toEqual({ value });
        expect(
          parseIccid(
            [...value].with(at, (Number(value[at]) + by) % 10).join(''),
          ),
        ).toEqual({ error: 'iccidCheckDigit' });
      },
    ),
    SEEDED,
  );
});

test('an accent counts once however it is composed, and so does an emoji', () => {
  expect(textLength(' Conceic\u0327a\u0303o 📵\r\n')).toBe(11);
  expect(labelFault('é'.normalize('NFD').repeat(40))).toBeNull();
  expect(labelFault('📱'.repeat(41))).toBe('labelTooLong');
  expect(labelFault(' \u200b ')).toBe('labelMissing');
});

test('text is judged the same before and after the wire, and keeps its length once stored', () => {
  const unit = fc.constantFrom(
    'a',
    ' ',
    '\r',
    '\n',
    '\u0301',
    '\u0000',
    '\u200b',
    '📵',
    '\ud83d',
    '\udcf5',
    'ç',
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30, size: 'max' }),
      description => {
        const form = {
          serviceType: 'mobile',
          serviceRef: 'line',
          category: 'other',
          description,
        };
        expect(ticketFaults(JSON.parse(JSON.stringify(form)), 0)).toEqual(
          ticketFaults(form, 0),
        );
        expect(cleanText(description).isWellFormed()).toBe(true);
        expect(cleanText(cleanText(description))).toBe(cleanText(description));
      },
    ),
    { ...SEEDED, numRuns: 1000 },
  );
});
