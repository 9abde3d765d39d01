import { useAction } from './useAction';
import { useToast } from './usePhone';
import { useServices } from './useServices';

export function useCopyText(text, confirmation) {
  const { device } = useServices();
  const toast = useToast();
  return useAction(async () => {
    await device.clipboard.copy(text);
    toast(confirmation);
  });
}
