import fc from 'fast-check';
import { CHARGE_CATEGORIES } from '../../functions/domain/index.js';

const charge = fc.record({
  category: fc.constantFrom(...CHARGE_CATEGORIES),
  amountCents: fc.integer({ min: -5000, max: 90000 }),
});

/** Any bill's charge groups, drawn from few enough lines that two bills share some. */
export const anyChargeGroups = fc
  .uniqueArray(
    fc.tuple(
      fc.integer({ min: 0, max: 8 }),
      fc.array(charge, { minLength: 1, maxLength: 4 }),
    ),
    { selector: ([number]) => number },
  )
  .map(groups =>
    groups.map(([number, charges]) => ({
      line:
        number === 0
          ? null
          : {
              id: `line-${number}`,
              msisdn: `+551199000000${number}`,
              holderLabel: `Holder ${number}`,
            },
      charges: charges.map((each, index) => ({
        ...each,
        id: `c${number}-${index}`,
        description: each.category,
      })),
    })),
  );
