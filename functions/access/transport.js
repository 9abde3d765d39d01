import { HttpsError } from 'firebase-functions/https';
import { MAX_REQUEST_BYTES, Refusal } from '../domain/index.js';
import { ignoring } from './ignoring.js';

const STATUS_BY_CODE = {
  sessionExpired: 'unauthenticated',
  badSignature: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  requestTooLarge: 'invalid-argument',
  tooManyRequests: 'resource-exhausted',
  carrierUnavailable: 'unavailable',
};

async function withNamedErrors(request, work) {
  try {
    if (request.rawBody?.length > MAX_REQUEST_BYTES) {
      throw new Refusal('requestTooLarge');
    }
    return await work();
  } catch (error) {
    if (error instanceof Refusal) {
      const { code, values } = error;
      throw new HttpsError(
        STATUS_BY_CODE[code] ?? 'failed-precondition',
        code,
        { code, values },
      );
    }
    throw error;
  }
}

// Google's front end appends the address it saw; the caller can forge the ones before it.
const addressOf = request =>
  request.headers['x-forwarded-for']?.split(',').at(-1).trim() ??
  request.socket.remoteAddress;

export const serveCallable = (handler, { auth, data, rawRequest }) =>
  withNamedErrors(rawRequest, () =>
    handler({ token: auth?.token, data, address: addressOf(rawRequest) }),
  );

/** Gives a plain HTTP function the error body that callables have. */
export const serveHttp = (handler, request, response) =>
  withNamedErrors(request, () => handler(request, response)).catch(error => {
    if (!(error instanceof HttpsError)) {
      throw error;
    }
    response.status(error.httpErrorCode.status).json({ error });
  });

/** The verified ID token of a plain HTTP request, or undefined. */
export const bearerToken = (auth, request) =>
  auth
    .verifyIdToken(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    )
    .catch(
      ignoring(
        'auth/argument-error',
        'auth/id-token-expired',
        'auth/id-token-revoked',
        'auth/user-not-found',
      ),
    );
