import { refuseIf } from '@alinha/functions/domain';
import { httpsCallableFromURL } from 'firebase/functions';
import { throwRefusal, toRefusal } from './errors';

function errorIn(body) {
  try {
    return JSON.parse(body).error;
  } catch {
    return null;
  }
}

export function createClient({ auth, functions, functionsUrl, files }) {
  let onSessionExpired;

  const post = (name, data) =>
    httpsCallableFromURL(
      functions,
      `${functionsUrl}/${name}`,
    )(data).then(reply => reply.data, throwRefusal);

  // The token is fetched first: after a failed refresh the SDK would call without
  // one, and a network failure would pass for an expired sign-in.
  async function signedIn(work) {
    await auth.authStateReady();
    const user = auth.currentUser;
    try {
      refuseIf(!user && 'sessionExpired');
      return await work(await user.getIdToken(), user);
    } catch (error) {
      const refusal = toRefusal(error);
      if (refusal.code === 'sessionExpired' && user === auth.currentUser) {
        onSessionExpired();
      }
      throw refusal;
    }
  }

  return {
    post,
    signedIn,
    call: (name, membershipId, input) =>
      signedIn(() => post(name, { membershipId, input })),

    downloadPdf: (name, query, options) =>
      signedIn(token =>
        files
          .downloadPdf({
            ...options,
            url: `${functionsUrl}/${name}?${new URLSearchParams(query)}`,
            headers: { Authorization: `Bearer ${token}` },
          })
          .catch(error => throwRefusal(errorIn(error.body))),
      ),

    onSessionExpired(handler) {
      onSessionExpired = handler;
    },
  };
}
