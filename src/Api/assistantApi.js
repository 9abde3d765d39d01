import { limit, orderBy } from 'firebase/firestore';
import { watchCollection } from './watch';

const MESSAGES_SHOWN = 60;

export const assistantApi = ({ db, client }) => ({
  reads: {
    latestMessages: ({ id, userId }) =>
      watchCollection(
        db,
        ['users', userId, 'memberships', id, 'messages'],
        orderBy('createdAt', 'desc'),
        limit(MESSAGES_SHOWN),
      ),
  },

  askAssistant: (membership, input) =>
    client.call('askAssistant', membership.id, input),
});
