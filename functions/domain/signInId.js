import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';
import { compactCode } from './text.js';

const CNPJ = /^[0-9A-Z]{12}\d{2}$/;
// A country code, then a trunk zero with or without a carrier code; all optional.
const PHONE =
  /^(?:\+55|0055|55)?(?:0(?:\d\d)?)?([1-9]\d(?:9\d{8}|[2-5]\d{7}))$/;

export function parseSignInId(typed) {
  const text = compactCode(typed).toUpperCase();
  if (text === '') {
    return { error: 'signInIdMissing' };
  }

  const cnpj = text.replace(/\//g, '');
  if (CNPJ.test(cnpj) && isValidCnpj(cnpj, { version: 2 })) {
    return { kind: 'cnpj', value: cnpj };
  }

  const national = text.replace(/[()]/g, '').match(PHONE)?.[1];
  if (national && isValidPhone(`+55${national}`)) {
    return { kind: 'phone', value: `+55${national}` };
  }

  if (CNPJ.test(cnpj) || text.includes('/')) {
    return { error: 'cnpjInvalid' };
  }
  return {
    error: /^[+()\d]+$/.test(text) ? 'phoneInvalid' : 'signInIdInvalid',
  };
}
