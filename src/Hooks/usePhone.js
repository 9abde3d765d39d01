import { useDispatch, useSelector } from 'react-redux';
import { toasted } from '../Redux/slices/phoneSlice';
import { useServices } from './useServices';

export const useIsOnline = () => useSelector(state => state.phone.isOnline);

/** Whether the phone's text is too large for things to stand side by side. */
export const useHasLargeText = () =>
  useSelector(state => state.phone.textScale > 1.2);

/** The time, renewed every half minute. */
export const useNow = () => useSelector(state => state.phone.now);

export const useAppConfig = () =>
  useSelector(state => state.preferences.config);

export function useInstalledApp() {
  const { version, platform } = useServices().device;
  return { version, storeUrl: useAppConfig()[`${platform}StoreUrl`] };
}

export const useLatestToast = () => useSelector(state => state.phone.toast);

export function useToast() {
  const dispatch = useDispatch();
  return (key, tone = 'success') =>
    dispatch(toasted({ phrases: [[key]], tone }));
}

/** Opens a page or the dialler. */
export function useOpenOutside() {
  const { device } = useServices();
  const toast = useToast();
  return async url => {
    try {
      await device.links.open(url);
    } catch {
      toast('errors.linkFailed', 'danger');
    }
  };
}
