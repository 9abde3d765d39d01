import { useAction } from './useAction';
import { useServices } from './useServices';

export function useCopyText(text, confirmationKey) {
  const { device } = useServices();
  return useAction(() => device.clipboard.copy(text), confirmationKey);
}
