import { launched } from '../events';
import { linkOpened } from '../slices/phoneSlice';
import { membershipChosen, selectLinkTarget } from '../slices/sessionSlice';

/** Takes in links and tapped notices, and switches to the membership that one needs. */
export function listenForLinks(startListening, { device }) {
  startListening({
    actionCreator: launched,
    effect(_, { dispatch }) {
      const open = link => dispatch(linkOpened(link));
      device.links.onOpen(open);
      device.notices.onPress(open);
    },
  });

  const neededId = state => selectLinkTarget(state)?.membership?.id;
  startListening({
    predicate: (_, state) =>
      Boolean(neededId(state)) &&
      neededId(state) !== state.session.membershipId,
    effect: (_, { dispatch, getState }) =>
      dispatch(membershipChosen(neededId(getState()))),
  });
}
