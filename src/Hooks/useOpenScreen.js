import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { TABS, TABS_ROUTE } from '../Constants/tabs';
import { useMembership } from './useMembership';

/** A screen that is a tab for one role is an inner screen for the other. */
export const openAction = (role, screen, params) =>
  TABS[role].includes(screen)
    ? CommonActions.navigate(TABS_ROUTE, { screen, params }, { pop: true })
    : CommonActions.navigate(screen, params);

export function useOpenScreen() {
  const navigation = useNavigation();
  const { role } = useMembership();
  return useCallback(
    (screen, params) => navigation.dispatch(openAction(role, screen, params)),
    [navigation, role],
  );
}
