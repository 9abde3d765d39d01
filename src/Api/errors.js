import { Refusal } from '@alinha/functions/domain';

const CODES = {
  'functions/unauthenticated': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/user-disabled': 'sessionExpired',
  'permission-denied': 'forbidden',
};

/** Whatever the server did not name is `noReply`: nobody knows whether the request took effect. */
export function toRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  return new Refusal(
    error?.details?.code ?? CODES[error?.code] ?? 'noReply',
    error?.details?.values,
  );
}

export function throwRefusal(error) {
  throw toRefusal(error);
}
