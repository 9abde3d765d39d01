import { formatPhone, linkTo } from '@alinha/functions/domain';
import { changeNameOf, errorPhrase, say } from '../../Utils/sentences';
import { intentEnded, sendingEnded } from '../slices/ordersSlice';
import { toasted } from '../slices/phoneSlice';

function screenOf({ kind }, { id, params }) {
  if (kind === 'ticket') {
    return { screen: 'TicketDetail', params: { ticketId: id } };
  }
  return { screen: kind === 'purchase' ? 'Packages' : 'LineDetail', params };
}

function describe({ kind, input }, { status, reason, params }) {
  const name = changeNameOf(kind, input);
  const values = {
    number: formatPhone(params.msisdn ?? ''),
    name: params.name,
    protocol: params.protocol,
  };
  return status === 'done'
    ? [[`outcomes.${name}.done`, values]]
    : [
        [`outcomes.${name}.notDone`, values],
        errorPhrase({ code: reason ?? 'notConfirmed' }),
      ];
}

/** Tells the user how each of their orders ended. */
export function listenForOutcomes(startListening, { device, i18n: { t } }) {
  startListening({
    predicate: (action, state) =>
      sendingEnded.match(action) &&
      state.orders.intents[action.payload.requestId]?.isLeftPending,
    effect: () => device.notices.requestPermission(),
  });

  startListening({
    actionCreator: intentEnded,
    async effect(
      { payload: { intent, order, error } },
      { dispatch, getState },
    ) {
      const phrases = order ? describe(intent, order) : [errorPhrase(error)];
      dispatch(
        toasted({
          tone: order?.status === 'done' ? 'success' : 'danger',
          phrases,
        }),
      );

      if (order && (intent.isLeftPending || !getState().phone.isForeground)) {
        await device.notices.show({
          title: t(`changes.${changeNameOf(intent.kind, intent.input)}`),
          body: say(t, phrases),
          link: linkTo({
            ...screenOf(intent, order),
            companyId: intent.companyId,
          }),
          channelName: t('notices.channel'),
        });
      }
    },
  });
}
