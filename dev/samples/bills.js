import {
  addMonths,
  DAY_MS,
  HOUR_MS,
  startOfSaoPauloDay,
} from '../../functions/domain/index.js';
import { issueBill, payBill } from '../carrier/billing.js';

const EXTRAS = [
  ['usage', 'Ligações de longa distância', 120, 2400],
  ['package', 'Pacote Internet 1 GB', 1490, 1490],
  ['other', 'Seguro do aparelho', 1290, 1290],
  ['usage', 'SMS excedentes', 40, 600],
];

function lineExtras(line, { random, extrasPerLine }) {
  const chosen = extrasPerLine
    ? EXTRAS.slice(0, extrasPerLine)
    : EXTRAS.filter(() => random.chance(0.2));
  const extras = chosen.map(([category, description, min, max]) => ({
    category,
    description,
    amountCents: random.between(min, max),
  }));
  const daysAbroad =
    line.roamingEnabled && !extrasPerLine ? random.between(0, 6) : 0;
  return daysAbroad > 1
    ? [
        ...extras,
        {
          category: 'roaming',
          description: `Roaming internacional, ${daysAbroad} diárias`,
          amountCents: daysAbroad * 3990,
        },
      ]
    : extras;
}

const accountCharges = ({ fixedServices }) => [
  ...fixedServices.map(({ label }) => ({
    category: 'plan',
    description: label,
    amountCents: 18990,
  })),
  {
    category: 'other',
    description: 'Desconto de fidelidade',
    amountCents: -5000,
  },
];

/** The newest is open, the one before partly paid, the third overdue, and the rest paid. */
export function addBills(world, company) {
  const { companyId, billCount, random } = company;
  const lines = world.list(companyId, 'line');

  for (let age = billCount; age >= 1; age--) {
    const { cycleStart } = lines[0];
    const { id: billId, data: bill } = issueBill(world, {
      companyId,
      periodStart:
        addMonths(cycleStart.slice(0, 7), -age) + cycleStart.slice(7),
      // The company gained a line a month, and has just cancelled one.
      lines:
        age === 1 && billCount > 1
          ? lines.filter(line => line.status !== 'cancelled')
          : lines.slice(0, Math.max(5, lines.length - age + 1)),
      extrasOf: line =>
        line ? lineExtras(line, company) : accountCharges(company),
    });
    const at = Math.min(
      world.clock.now(),
      startOfSaoPauloDay(bill.dueDate) -
        random.between(0, 4) * DAY_MS +
        11 * HOUR_MS,
    );
    if (age === 2 || age > 3) {
      const amountCents =
        age === 2 ? Math.round(bill.amountCents * 0.6) : bill.amountCents;
      payBill(world, {
        companyId,
        billId,
        amountCents,
        at,
        method: random.pick(['Pix', 'Boleto']),
      });
    }
  }
}
