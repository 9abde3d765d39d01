import { HOUR_MS } from '../../functions/domain/index.js';
import { readRows } from '../../functions/firestore/documents.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const redemptionsOf = caller =>
  readRows(scene.db.collection(`users/${caller.token.uid}/redemptions`));

test('simultaneous redemptions give one code for each user', async () => {
  const { employee, manager } = await scene.addCompany();
  await Promise.all(
    [manager, ...Array(5).fill(employee)].map(caller =>
      caller.call('redeemBenefit', { offerId: 'cinema' }),
    ),
  );
  const stored = [
    ...(await redemptionsOf(employee)),
    ...(await redemptionsOf(manager)),
  ];
  expect(stored.map(each => each.code).sort()).toEqual(
    [...scene.world.redemptions.values()].map(each => each.code).sort(),
  );
  expect(stored).toHaveLength(2);
});

test("a refused, expired or other role's offer gives no code", async () => {
  const { employee } = await scene.addCompany();
  const redeem = offerId => employee.call('redeemBenefit', { offerId });
  scene.world.patch('catalog', 'benefitOffer', 'cinema', {
    expiresAt: '2027-03-24',
  });
  await scene.backend.syncFeed('catalog');

  scene.carrier.failNext({
    operation: 'redeem',
    reason: 'a reason that we do not know',
  });
  await expect(redeem('cinema')).rejects.toThrow('carrierRefused');
  scene.clock.advance(12 * HOUR_MS);
  await expect(redeem('cinema')).rejects.toThrow('offerExpired');
  await expect(redeem('coworking')).rejects.toThrow('offerUnavailable');
  expect(await redemptionsOf(employee)).toEqual([]);
});
