import { connectAdmin } from '../../dev/stack/connectAdmin.js';
import { imported } from '../support/mirrored.js';
import { FIRST_PURCHASE, ticketFor } from '../support/orderInputs.js';
import { stackSettings } from '../support/stackSettings.js';
import {
  addCompany,
  callFunction,
  fetchPdf,
  signInOverHttp,
} from '../support/wire.js';

/** For tests that go through the Functions emulator with real ID tokens. */
export function deployedForThisFile() {
  const { db, close } = connectAdmin(stackSettings().projectId);
  afterAll(close);

  async function importCompany(options) {
    const logins = await addCompany(options);
    const [manager, employee] = [
      await signInOverHttp(logins.manager),
      await signInOverHttp(logins.employee),
    ];
    await imported(db, logins.companyId);
    return { ...logins, logins, manager, employee };
  }
  return { db, importCompany };
}

/** The name of the error that a function answers with, or undefined. */
export async function errorOf(name, { membershipId, idToken }, input) {
  if (name !== 'billPdf') {
    return (await callFunction(name, { membershipId, input }, idToken)).code;
  }
  const response = await fetchPdf({ membershipId, ...input }, idToken);
  const body = await response.text();
  return response.ok ? undefined : JSON.parse(body).error.details.code;
}

const order = (roles, kind, input) => ({
  title: kind,
  name: 'placeOrder',
  roles,
  input: { kind, requestId: `request-${kind}`, input },
});
const call = (roles, name, input) => ({ title: name, name, roles, input });
const [MANAGER, EMPLOYEE, BOTH] = [
  ['manager'],
  ['employee'],
  ['manager', 'employee'],
];

/** A good request to every function that needs a caller, and the roles that may make it. */
export const goodRequests = billId => [
  order(MANAGER, 'roaming', { lineId: 'line-2', enabled: true }),
  order(MANAGER, 'suspend', { lineId: 'line-3' }),
  order(MANAGER, 'reactivate', { lineId: 'line-4' }),
  order(MANAGER, 'simSwap', {
    lineId: 'line-2',
    iccid: '8955993279842733244',
    reason: 'Lost',
  }),
  order(EMPLOYEE, 'purchase', FIRST_PURCHASE),
  order(BOTH, 'ticket', ticketFor('line-1')),
  call(BOTH, 'lookUpOrder', { requestId: 'request-1' }),
  call(MANAGER, 'renameLine', { lineId: 'line-1', label: 'New' }),
  call(MANAGER, 'setRoamingEnd', { lineId: 'line-6', lastDay: null }),
  call(BOTH, 'redeemBenefit', { offerId: 'cinema' }),
  call(BOTH, 'askAssistant', {
    requestId: 'request-2',
    text: 'Hello',
    language: 'en',
  }),
  call(MANAGER, 'billPdf', { billId, form: 'simple', language: 'en' }),
];
