import { inCompany, watchDocument } from './watch';

export const companyApi = ({ db }) => ({
  reads: {
    firstImport: ({ companyId }) => watchDocument(db, ['imports', companyId]),
    company: membership => watchDocument(db, inCompany(membership)),
    summary: membership =>
      watchDocument(db, inCompany(membership, 'summary', 'home')),
  },
});
