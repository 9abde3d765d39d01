import { ROLES } from '../../functions/domain/index.js';

export function addPerson(world, { subject, name, phone, cnpj, password }) {
  world.accounts.set(subject, {
    subject,
    cnpj,
    password,
    companyIds: new Set(),
    person: { name, phone, validAfter: null },
  });
  return { subject, name, phone, password, identifier: cnpj ?? phone };
}

export function grant(world, { subject, role, companyId, lineId }) {
  const { name: companyName, cnpj } = world.get(
    companyId,
    'company',
    companyId,
  );
  const line = lineId && {
    lineId,
    msisdn: world.get(companyId, 'line', lineId).msisdn,
  };
  world.accounts.get(subject).companyIds.add(companyId);
  world.put(companyId, role, subject, { companyName, cnpj, ...line });
}

export const revoke = (world, { subject, role, companyId }) =>
  world.put(companyId, role, subject, null);

export function changePassword(world, { subject, password, validAfter }) {
  const account = world.accounts.get(subject);
  Object.assign(account, {
    password,
    person: { ...account.person, validAfter },
  });
  world.put('catalog', 'person', subject, account.person);
}

export function lockAccount(world, { subject }) {
  world.accounts.get(subject).locked = true;
}

export function checkPassword(world, { value, password }) {
  const account = [...world.accounts.values()].find(
    each =>
      [each.cnpj, each.person.phone].includes(value) &&
      each.password === password,
  );
  if (!account || account.locked) {
    return { status: account ? 'locked' : 'rejected' };
  }
  const { subject, person, companyIds } = account;
  const memberships = [...companyIds].flatMap(companyId =>
    ROLES.flatMap(role => {
      const data = world.get(companyId, role, subject);
      return data ? { ...data, role, companyId } : [];
    }),
  );
  return {
    status: 'accepted',
    person: { ...person, subject, version: world.version() || 1, memberships },
  };
}
