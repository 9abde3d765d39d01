import { addCatalog } from '../samples/catalog.js';
import { addCompany } from '../samples/company.js';
import { addUsage, catchUp } from './allowance.js';
import { chargesOf, issueBill, payBill, setCharges } from './billing.js';
import { finishSimSwaps } from './lines.js';
import { releaseOrders } from './orderDesk.js';
import {
  addPerson,
  changePassword,
  grant,
  lockAccount,
  revoke,
} from './people.js';
import { moveTicket } from './support.js';

const CONTROLS = {
  addCatalog,
  addCompany,
  addPerson,
  addUsage,
  catchUp,
  changePassword,
  chargesOf,
  finishSimSwaps,
  grant,
  issueBill,
  lockAccount,
  moveTicket,
  payBill,
  releaseOrders,
  revoke,
  setCharges,
  ledger: (world, { companyId }) =>
    world.ledger.filter(entry => entry.companyId === companyId),
  orders: (world, { companyId }) =>
    [...world.orders.values()].filter(order => order.companyId === companyId),
  list: (world, { feedId, type }) => world.list(feedId, type),
  patch: (world, { feedId, type, id, fields }) =>
    world.patch(feedId, type, id, fields),
};

/** What the preview's panel and the tests can make the carrier do. */
export const worldControls = world =>
  Object.fromEntries(
    Object.entries(CONTROLS).map(([name, control]) => [
      name,
      (input = {}) => control(world, input),
    ]),
  );
