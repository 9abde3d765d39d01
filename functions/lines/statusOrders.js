import { z } from 'zod';
import { id } from '../carrier/contract/fields.js';
import {
  notActiveFault,
  notSuspendedFault,
  refuseIf,
} from '../domain/index.js';
import { lineOrderKind } from './lineOrderKind.js';

const statusOrder = faultOf =>
  lineOrderKind({
    slot: 'status',
    roles: ['manager'],
    input: z.object({ lineId: id }),
    open: (_, { line }) => refuseIf(faultOf(line)),
  });

export const suspend = statusOrder(notActiveFault);
export const reactivate = statusOrder(notSuspendedFault);
