import { isoTime } from '@alinha/functions/domain';
import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { linkFollowed } from '../Redux/slices/phoneSlice';
import { languageChosen } from '../Redux/slices/preferencesSlice';
import {
  membershipChosen,
  selectLinkTarget,
  selectMembership,
  selectStage,
  signedOut,
  signIn,
} from '../Redux/slices/sessionSlice';
import { useAction } from './useAction';

export function useSession() {
  const dispatch = useDispatch();
  return {
    stage: useSelector(selectStage),
    user: useSelector(state => state.session.user),
    membership: useSelector(selectMembership, shallowEqual),
    hasExpired: useSelector(state => state.session.hasExpired),
    chooseMembership: id => dispatch(membershipChosen(id)),
    signOut: () => dispatch(signedOut()),
  };
}

export const useSignedInAt = () =>
  isoTime(useSelector(state => state.session.signedInAt));

export function useSignIn() {
  const dispatch = useDispatch();
  return useAction(credentials => dispatch(signIn(credentials)));
}

export function useWaitingLink() {
  const dispatch = useDispatch();
  return {
    target: useSelector(selectLinkTarget),
    markFollowed: useCallback(() => dispatch(linkFollowed()), [dispatch]),
  };
}

export function useLanguageChoice() {
  const dispatch = useDispatch();
  return [
    useSelector(state => state.preferences.language),
    language => dispatch(languageChosen(language)),
  ];
}
