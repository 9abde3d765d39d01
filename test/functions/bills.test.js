import fc from 'fast-check';
import { sumCents } from '../../functions/domain/index.js';
import { anyChargeGroups } from '../support/charges.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const billId = 'bill-2027-03';

test('a bill is stored only after its charges', async () => {
  const company = await scene.addCompany();
  scene.carrier.issueBill(company);
  scene.carrier.failNext({ operation: 'readCharges', fault: 'error' });
  await expect(company.sync()).rejects.toThrow('carrierUnavailable');
  expect(await company.rows('bills')).toEqual([]);
  await company.sync();
  expect(await company.rows('bills')).toHaveLength(1);
});

test.each([
  ['whose charges do not add up', { amountCents: 1 }],
  [
    'whose barcode has a wrong check digit',
    { barcode: '848000000650402798768047422761425825825726380099' },
  ],
])('a bill %s is set aside', async (_, fields) => {
  const { doc, sync, patchAtCarrier } = await scene.addCompany({
    billCount: 1,
  });
  const before = await doc('bills', billId);
  patchAtCarrier('bill', billId, fields);
  await sync();
  expect(await doc('bills', billId)).toEqual(before);
  expect(scene.logs).toMatchObject([
    { message: 'Carrier record set aside', id: billId },
  ]);
});

test("a deleted bill takes its charges and the next month's comparison with it", async () => {
  const { companyId, rows, sync } = await scene.addCompany({ billCount: 2 });
  expect(await rows('billComparisons')).toMatchObject([{ id: billId }]);
  scene.world.put(companyId, 'bill', 'bill-2027-02', null);
  await sync();
  expect([
    ...(await rows('billComparisons')),
    ...(await rows('bills', 'bill-2027-02', 'charges')),
  ]).toEqual([]);
});

test('the stored causes add up to the difference, in whichever order two bills arrive and after a correction', async () => {
  const { companyId, doc, rows, sync } = await scene.addCompany({
    billCount: 1,
    usageDays: 0,
  });
  const { periodStart, periodEnd, dueDate } = await doc('bills', billId);
  let year = 2030;

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyChargeGroups, { minLength: 3, maxLength: 3 }),
      fc.boolean(),
      fc.nat(1),
      fc.boolean(),
      async (versions, laterFirst, corrected, syncsEach) => {
        const months = [`${year}-12`, `${++year}-01`];
        const arrivals = [
          ...(laterFirst ? months.toReversed() : months),
          months[corrected],
        ];
        for (const [index, month] of arrivals.entries()) {
          scene.carrier.setCharges({
            companyId,
            billId: month,
            referenceMonth: month,
            periodStart,
            periodEnd,
            dueDate,
            groups: versions[index],
          });
          if (syncsEach || index === 2) {
            await sync();
          }
        }

        const [previous, current] = months.map(month =>
          scene.world.get(companyId, 'bill', month),
        );
        const comparison = await doc('billComparisons', months[1]);
        expect(comparison).toMatchObject({
          differenceCents: current.amountCents - previous.amountCents,
          chargesRevision: current.chargesRevision,
        });
        expect(sumCents(comparison.causes)).toBe(comparison.differenceCents);
        expect(await doc('billComparisons', months[0])).toBeNull();
        expect(await rows('bills', months[corrected], 'charges')).toMatchObject(
          [{ revision: 2 }],
        );
      },
    ),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});
