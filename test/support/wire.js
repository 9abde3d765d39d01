import { randomUUID } from 'node:crypto';
import { stackSettings } from './stackSettings.js';

// The running stack, reached over HTTP as the app reaches it.

const postJson = (url, body, headers) =>
  fetch(url, {
    method: 'POST',
    // A pooled connection may be closed by the emulator just as it is reused.
    headers: {
      'content-type': 'application/json',
      connection: 'close',
      ...headers,
    },
    body: JSON.stringify(body),
  });

const bearer = idToken => idToken && { authorization: `Bearer ${idToken}` };

/** Runs one of the simulator's controls. */
export async function control(name, input = {}) {
  const response = await postJson(
    `${stackSettings().standInsUrl}/control/${name}`,
    input,
  );
  if (!response.ok) {
    throw new Error(`${name}: ${await response.text()}`);
  }
  return response.json();
}

export const addCompany = options =>
  control('addCompany', { id: `c${randomUUID().slice(0, 8)}`, ...options });

/** `{result}`, or `{code}` naming the error; an unnamed one gives its HTTP status. */
export async function callFunction(name, data, idToken) {
  const response = await postJson(
    `${stackSettings().functionsUrl}/${name}`,
    { data },
    bearer(idToken),
  );
  const { result, error } = await response.json();
  return error ? { code: error.details?.code ?? error.status } : { result };
}

export const fetchPdf = (query, idToken) =>
  fetch(
    `${stackSettings().functionsUrl}/billPdf?${new URLSearchParams(query)}`,
    { headers: { connection: 'close', ...bearer(idToken) } },
  );

export async function signInOverHttp({
  identifier,
  password,
  role,
  companyId,
}) {
  const { host, ports, apiKey } = stackSettings();
  const { result } = await callFunction('signIn', { identifier, password });
  const response = await postJson(
    `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${apiKey}`,
    { token: result.token, returnSecureToken: true },
  );
  const { idToken } = await response.json();
  const membershipId = `${role}:${companyId}`;
  return {
    idToken,
    membershipId,
    call: (name, input) => callFunction(name, { membershipId, input }, idToken),
  };
}
