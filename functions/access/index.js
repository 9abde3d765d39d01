import pMap from 'p-map';
import { peopleRecordTypes, refreshAccess } from './people.js';

const PEOPLE_AT_ONCE = 10;

export const access = tools => ({
  recordTypes: peopleRecordTypes,
  refreshers: {
    access: (_, userIds) =>
      pMap(userIds, userId => refreshAccess(tools, userId), {
        concurrency: PEOPLE_AT_ONCE,
      }),
  },
});
