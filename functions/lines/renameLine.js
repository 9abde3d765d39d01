import { z } from 'zod';
import { id } from '../carrier/contract/fields.js';
import {
  cleanLabel,
  labelFault,
  readOnlyFault,
  refuseIf,
} from '../domain/index.js';
import { transact } from '../firestore/transact.js';
import { noteOwnChange } from './history.js';
import { requireLine, updateLine } from './lineDocuments.js';

export const renameLine = ({ db, clock, refresh }) => ({
  roles: ['manager'],
  input: z.object({ lineId: id, label: z.string() }),

  async run({ caller, input: { lineId, label } }) {
    refuseIf(labelFault(label));
    const holderLabel = cleanLabel(label);
    await transact(db, async docs => {
      const line = await requireLine(docs, caller.companyId, lineId);
      refuseIf(readOnlyFault(line));
      await updateLine(docs, caller.companyId, lineId, () => ({
        holderLabel,
        renamed: true,
      }));
      if (holderLabel !== line.holderLabel) {
        await noteOwnChange(
          docs,
          caller,
          'rename',
          { lineId, holderLabel },
          clock.now(),
        );
      }
    });
    await refresh(caller.companyId);
  },
});
