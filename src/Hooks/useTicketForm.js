import { ticketFaults } from '@alinha/functions/domain';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { draftChanged, draftDiscarded } from '../Redux/slices/draftsSlice';
import { useMembership } from './useMembership';
import { useOrder } from './useOrder';
import { useNow } from './usePhone';

const BLANK = {
  serviceType: 'mobile',
  category: null,
  description: '',
  preferredDate: null,
  charge: null,
};

export function useTicketForm(prefill) {
  const dispatch = useDispatch();
  const { id: membershipId, lineId } = useMembership();
  const draft = useSelector(state => state.drafts.tickets[membershipId]);
  // A stored ticket that still awaits the carrier does not hold up the next one.
  const submission = useOrder(
    ({ kind, isStored }) => kind === 'ticket' && !isStored,
  );
  const [hasTried, setHasTried] = useState(false);
  const [mustChoose, setMustChoose] = useState(
    Boolean(prefill && draft && !submission.intent),
  );

  const form = draft ?? { ...BLANK, serviceRef: lineId, ...prefill };
  const faults = ticketFaults(form, useNow());

  function change(fields) {
    // What is on its way to the server can no longer be edited.
    if (!submission.intent) {
      dispatch(draftChanged({ membershipId, draft: { ...form, ...fields } }));
    }
  }

  return {
    form,
    change,
    faults: hasTried ? faults : {},
    submission,
    submit() {
      setHasTried(true);
      if (Object.keys(faults).length === 0) {
        change({});
        submission.place('ticket', form);
      }
    },
    hasDraft: Boolean(draft),
    /** The form was opened prefilled while an earlier draft was waiting. */
    mustChoose,
    keepDraft: () => setMustChoose(false),
    discardDraft() {
      setMustChoose(false);
      setHasTried(false);
      dispatch(draftDiscarded(membershipId));
    },
  };
}
