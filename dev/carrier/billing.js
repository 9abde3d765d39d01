import {
  addDays,
  balanceOf,
  cycleOf,
  isoTime,
  luhnCheckDigit,
  sumCents,
} from '../../functions/domain/index.js';

const DAYS_TO_PAY = 28;

/** A telephone utility slip, whose check digits are all modulo 10. */
function typedLineFor(amountCents, serial) {
  const body = `${String(amountCents).padStart(11, '0')}9876${String(
    BigInt(serial + 7) ** 29n,
  ).slice(0, 25)}`;
  const barcode = `846${luhnCheckDigit(`846${body}`)}${body}`;
  return barcode.replace(/\d{11}/g, block => block + luhnCheckDigit(block));
}

export const chargesOf = (world, { companyId, billId }) =>
  (world.get(companyId, 'bill', billId) &&
    world.billCharges.get(`${companyId}/${billId}`)) ??
  null;

/** Issues a bill with these charges, or corrects the one that has this id. */
export function setCharges(world, { companyId, billId, groups, ...fields }) {
  const bill = {
    paidAt: null,
    payments: [],
    chargesRevision: 0,
    ...world.get(companyId, 'bill', billId),
    ...fields,
  };
  const revision = bill.chargesRevision + 1;
  const amountCents = sumCents(groups.flatMap(group => group.charges));
  world.billCharges.set(`${companyId}/${billId}`, { revision, groups });
  return world.put(companyId, 'bill', billId, {
    ...bill,
    amountCents,
    chargesRevision: revision,
    barcode: typedLineFor(balanceOf({ ...bill, amountCents }), world.version()),
  });
}

/** Bills a cycle: each line's plan, the packages not yet billed, and what `extrasOf(line)` adds. */
export function issueBill(
  world,
  {
    companyId,
    periodStart,
    lines = world.list(companyId, 'line'),
    extrasOf = () => [],
  },
) {
  const period = cycleOf(periodStart ?? lines[0].cycleStart);
  const referenceMonth = period.end.slice(0, 7);
  const unbilled = world.ledger.filter(
    entry => entry.companyId === companyId && !entry.billed,
  );
  unbilled.forEach(entry => Object.assign(entry, { billed: true }));

  const chargesFor = ({ id, planName }) => [
    {
      category: 'plan',
      description: `Plano ${planName}`,
      amountCents: world.plans.get(`${companyId}/${id}`).priceCents,
    },
    ...unbilled
      .filter(entry => entry.lineId === id)
      .map(({ description, amountCents }) => ({
        category: 'package',
        description,
        amountCents,
      })),
  ];
  let count = 0;
  const groups = [null, ...lines]
    .map(line => ({
      line: line && {
        id: line.id,
        msisdn: line.msisdn,
        holderLabel: line.holderLabel,
      },
      charges: [...(line ? chargesFor(line) : []), ...extrasOf(line)].map(
        charge => ({ id: `c${++count}`, ...charge }),
      ),
    }))
    .filter(group => group.charges.length > 0);

  return setCharges(world, {
    companyId,
    billId: `bill-${referenceMonth}`,
    groups,
    referenceMonth,
    periodStart: period.start,
    periodEnd: period.end,
    dueDate: addDays(period.resetsOn, DAYS_TO_PAY),
  });
}

/** Without a `billId`, pays the oldest unpaid bill; without an amount, its whole balance. */
export function payBill(
  world,
  { companyId, billId, amountCents, at = world.clock.now(), method = 'Pix' },
) {
  const bill = world
    .list(companyId, 'bill')
    .find(each => (billId ? each.id === billId : !each.paidAt));
  if (!bill) {
    return;
  }
  const payments = [
    ...bill.payments,
    {
      amountCents: amountCents ?? balanceOf(bill),
      paidAt: isoTime(at),
      method,
    },
  ];
  const balance = balanceOf({ ...bill, payments });
  world.patch(companyId, 'bill', bill.id, {
    payments,
    ...(balance > 0
      ? { barcode: typedLineFor(balance, world.version()) }
      : { paidAt: isoTime(at) }),
  });
}
