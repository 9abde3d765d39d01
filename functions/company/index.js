import { MAX_LINES_PER_COMPANY, refuseIf } from '../domain/index.js';
import { readDocument } from '../firestore/documents.js';
import { companyPath } from './paths.js';

export const company = ({ db, log }) => ({
  recordTypes: {
    company: {
      path: ({ feedId }) => companyPath(feedId),

      async prepare({ feedId, data: { lineCount } }) {
        if (lineCount > MAX_LINES_PER_COMPANY) {
          log.error('Company is past the line limit', { feedId, lineCount });
          // One that outgrows the limit is still mirrored, or its removed managers would keep their access.
          refuseIf(
            !(await readDocument(db, companyPath(feedId))) && 'tooManyLines',
          );
        }
      },
    },
    appConfig: { path: () => 'config/app' },
  },
});
