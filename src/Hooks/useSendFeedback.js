import { cleanText } from '@alinha/functions/domain';
import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { useServices } from './useServices';

export function useSendFeedback() {
  const { api } = useServices();
  const membership = useMembership();
  return useAction(
    ({ rating, comment }) =>
      api.sendFeedback(membership, { rating, comment: cleanText(comment) }),
    'feedback.thanks',
  );
}
