import { DAY_MS, HOUR_MS } from '@alinha/functions/domain';
import { createCopyStorage } from '../../src/Redux/createCopyStorage';
import {
  copyKey,
  copyReleased,
  copyWanted,
} from '../../src/Redux/slices/copiesSlice';
import { placeOrder } from '../../src/Redux/slices/ordersSlice';
import {
  selectMembership,
  selectStage,
  signedOut,
} from '../../src/Redux/slices/sessionSlice';
import format1 from './format1.json';
import { launchStore, memoryStorage, settle } from './launchStore';

beforeEach(() => {
  jest.useFakeTimers({ now: format1.savedAt });
  // redux-persist reports the damage that these tests do on purpose.
  ['error', 'log'].forEach(level =>
    jest.spyOn(console, level).mockImplementation(),
  );
});
afterEach(() => jest.clearAllTimers());

async function launchOnBills(storage = memoryStorage(format1.values)) {
  const app = await launchStore(storage);
  const key = copyKey(selectMembership(app.getState()), ['unpaidBills']);
  app.dispatch(copyWanted(key));
  await settle();
  return { ...app, storage, key, bills: () => app.getState().copies.data[key] };
}

test('a store of format 1 opens whole', async () => {
  const { getState, bills, api } = await launchOnBills();
  expect(selectStage(getState())).toBe('ready');
  expect(getState().preferences).toMatchObject({
    language: 'en',
    config: { minSupportedVersion: '1.0.0' },
  });
  expect(bills()).toMatchObject([{ paidAt: null }]);
  expect(Object.values(getState().drafts.tickets)).toMatchObject([
    { description: 'Half a thought' },
  ]);
  expect(api.lookUpOrder).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'roaming' }),
  );
});

test.each([
  '{"cut',
  'null',
  '[]',
  '{"user":"7","confirmedAt":"null","intents":"[1]","tickets":"3","config":"null"}',
])('no slice stored as %s blocks launch', async damaged => {
  for (const key of Object.keys(format1.values).filter(each =>
    each.startsWith('persist:'),
  )) {
    const storage = memoryStorage({ ...format1.values, [key]: damaged });
    const { getState } = await launchStore(storage);
    const isSignedIn = key !== 'persist:session';
    expect(selectStage(getState())).toBe(isSignedIn ? 'ready' : 'signedOut');
    expect(JSON.stringify(storage.values).includes('manager:')).toBe(
      isSignedIn,
    );
  }
});

test('one listener serves however many screens read a copy', async () => {
  const { dispatch, key, listenersOf } = await launchOnBills();
  dispatch(copyWanted(key));
  dispatch(copyReleased({ key, now: Date.now() }));
  expect(listenersOf('unpaidBills')).toHaveLength(1);
  dispatch(copyReleased({ key, now: Date.now() }));
  expect(listenersOf('unpaidBills')).toHaveLength(0);
});

test('a connected copy never expires, but a day asleep does not count as connected', async () => {
  const { bills, listenersOf, device } = await launchOnBills();
  listenersOf('unpaidBills')[0].onData([]);
  await jest.advanceTimersByTimeAsync(DAY_MS + HOUR_MS);
  expect(bills()).toEqual([]);

  jest.setSystemTime(Date.now() + DAY_MS);
  device.foreground.onChange.mock.calls[0][0](true);
  expect(bills()).toBeUndefined();
});

test('a denied read drops its saved copy', async () => {
  const { bills, listenersOf, storage } = await launchOnBills();
  listenersOf('unpaidBills')[0].onError({ code: 'forbidden' });
  await settle();
  expect(bills()).toBeUndefined();
  expect(JSON.stringify(storage.values)).not.toContain('barcode');
});

test('in a full store, an outdated copy does not pass for the new one, and signing out still removes the user', async () => {
  const { listenersOf, storage } = await launchOnBills();
  storage.isFull = true;
  listenersOf('unpaidBills')[0].onData([]);
  await settle();
  const again = await launchOnBills(storage);
  expect(again.bills()).toBeUndefined();

  again.dispatch(signedOut());
  await settle();
  expect(Object.keys(storage.values)).toEqual(['persist:preferences']);
});

test('an order is saved before it is sent, and its late reply brings nothing back after a sign-out', async () => {
  const { api, dispatch, getState, storage, listenersOf } =
    await launchOnBills();
  let reply;
  let savedWhenSent;
  api.placeOrder.mockImplementation(() => {
    savedWhenSent = storage.values['persist:orders'];
    return new Promise(resolve => (reply = resolve));
  });
  dispatch(
    placeOrder(selectMembership(getState()), 'suspend', { lineId: 'line-2' }),
  );
  await settle();
  expect(savedWhenSent).toContain(api.placeOrder.mock.calls[0][0].requestId);

  dispatch(signedOut());
  reply({ status: 'done', params: { lineId: 'line-2' } });
  await settle();
  expect(JSON.stringify([storage.values, getState().orders])).not.toMatch(
    /line-2|manager:/,
  );
  expect(['order', 'user', 'unpaidBills'].flatMap(listenersOf)).toEqual([]);
});

test('a large copy is stored in values under 1 MB, and a smaller one replaces it', async () => {
  const storage = memoryStorage();
  const copies = createCopyStorage(storage);
  for (const text of [
    '€'.repeat(700000),
    '📵'.repeat(200000),
    'x'.repeat(299998),
    'small',
  ]) {
    await copies.save('key', JSON.stringify(text));
    expect((await copies.load('key')) === text).toBe(true);
    expect(
      Object.values(storage.values).every(
        part => Buffer.byteLength(part) < 1e6 && part.isWellFormed(),
      ),
    ).toBe(true);
  }
  await copies.keepOnly([]);
  expect(storage.values).toEqual({});
});
