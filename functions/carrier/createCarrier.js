import { CARRIER_TIMEOUT_MS, Refusal } from '../domain/index.js';
import { OPERATIONS } from './contract/operations.js';

/**
 * A method for each operation of the contract, called as `(params, body)`.
 * Whatever is not a valid reply throws `carrierUnavailable`: the outcome is unknown.
 */
export function createCarrier({ settings, clock, log }) {
  function urlOf({ path, query = [] }, params) {
    const filled = path.replace(/\{(\w+)\}/g, (_, key) =>
      encodeURIComponent(params[key]),
    );
    const url = new URL(settings.carrierUrl.replace(/\/+$/, '') + filled);
    query
      .filter(key => params[key])
      .forEach(key => url.searchParams.set(key, params[key]));
    return url;
  }

  const methodFor = (name, operation) => async (params, body) => {
    const json = operation.body && JSON.stringify(operation.body.parse(body));
    let response;
    try {
      response = await fetch(urlOf(operation, params), {
        method: operation.method,
        headers: {
          authorization: `Bearer ${settings.carrierKey}`,
          'content-type': 'application/json',
        },
        body: json,
        redirect: 'error',
        signal: clock.timeout(CARRIER_TIMEOUT_MS),
      });
      const text = await response.text();
      return operation.reply.parse(response.ok ? JSON.parse(text) : undefined);
    } catch (error) {
      // Not the message: a parser's may quote the reply.
      log.warn('Carrier call failed', {
        operation: name,
        httpStatus: response?.status,
        cause: error.name,
        field: error.issues?.[0].path.join('.'),
      });
      throw new Refusal('carrierUnavailable');
    }
  };

  return Object.fromEntries(
    Object.entries(OPERATIONS).map(([name, operation]) => [
      name,
      methodFor(name, operation),
    ]),
  );
}
