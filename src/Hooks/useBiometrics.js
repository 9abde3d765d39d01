import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { biometricsChosen, unlocked } from '../Redux/slices/sessionSlice';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useWords } from './useWords';

export function useBiometrics() {
  const { api, device } = useServices();
  const { t } = useWords();
  const { dispatch, getState } = useStore();
  const { user, unlocksWithBiometrics, offersBiometrics } = useSelector(
    state => state.session,
  );
  const [hasSensor, setHasSensor] = useState(false);

  useEffect(() => {
    device.biometrics.isAvailable().then(setHasSensor);
  }, [device]);

  const confirm = () =>
    device.biometrics.confirm({
      message: t('biometrics.prompt'),
      cancel: t('common.cancel'),
    });

  const change = useAction(async isOn => {
    if (isOn && !(await confirm())) {
      return;
    }
    await api.saveBiometricChoice(user.id, isOn);
    if (getState().session.user?.id === user.id) {
      dispatch(biometricsChosen(isOn));
    }
  });

  return {
    hasSensor,
    isOn: unlocksWithBiometrics,
    isOffered: hasSensor && offersBiometrics,
    change,
    decline: () => dispatch(biometricsChosen(false)),
    unlock: async () => (await confirm()) && dispatch(unlocked()),
  };
}
