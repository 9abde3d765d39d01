import { z } from 'zod';
import { benefitOffer } from './benefits.js';
import { bill } from './bills.js';
import { appConfig, company, employee, manager, person } from './company.js';
import { id, recordId, version } from './fields.js';
import { line, simSwap } from './lines.js';
import { packageOffer, purchase } from './packages.js';
import { ticket, visit } from './support.js';
import { usage } from './usage.js';

/** The feed of what belongs to no company. Every other feed has a company's id. */
export const CATALOG_FEED = 'catalog';

const TYPES_WITH_JOINED_IDS = [
  'usage',
  'simSwap',
  'purchase',
  'ticket',
  'visit',
];

const recordOf = types =>
  z.discriminatedUnion(
    'type',
    Object.entries(types).map(([type, data]) =>
      z.object({
        type: z.literal(type),
        id: TYPES_WITH_JOINED_IDS.includes(type) ? recordId : id,
        version: version.describe(
          'Rises with every change to this record, its deletion included.',
        ),
        data: data.nullable().describe('Null deletes the record.'),
      }),
    ),
  );

export const companyRecord = recordOf({
  company,
  person,
  manager,
  employee,
  line,
  simSwap,
  usage,
  bill,
  purchase,
  ticket,
  visit,
});

export const catalogRecord = recordOf({
  appConfig,
  person,
  packageOffer,
  benefitOffer,
});

/** Records are checked one by one later, so that a bad one blocks no other. */
export const uncheckedRecord = z.unknown();
