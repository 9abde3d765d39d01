import { usageIdOf } from '@alinha/functions/domain';
import { inCompany, watchDocument } from './watch';

export const usageApi = ({ db }) => ({
  reads: {
    lineUsage: (membership, lineId, cycleStart) =>
      watchDocument(
        db,
        inCompany(membership, 'usage', usageIdOf(lineId, cycleStart)),
        usage => ({ ...usage, days: JSON.parse(usage.days) }),
      ),
    usageOverview: (membership, cycleStart) =>
      watchDocument(db, inCompany(membership, 'usageOverviews', cycleStart)),
  },
});
