import { addDays, saoPauloDay } from '../../functions/domain/index.js';
import { addPerson, grant } from '../carrier/people.js';
import { addBills } from './bills.js';
import { createRandom } from './createRandom.js';
import { cnpjFrom, randomMobile } from './identifiers.js';
import { addLines } from './lines.js';
import { addTickets } from './tickets.js';

export const SAMPLE_PASSWORD = 'alinha123';

const FIXED_SERVICES = [
  {
    id: 'fibra-matriz',
    type: 'fixed_internet',
    label: 'Fibra 600 Mega, matriz',
    address: 'Av. das Nações Unidas, 1200, São Paulo, SP',
  },
  {
    id: 'fixo-matriz',
    type: 'fixed_phone',
    label: 'Fixo (11) 3555-0100',
    address: 'Av. das Nações Unidas, 1200, São Paulo, SP',
  },
  {
    id: 'fibra-galpao',
    type: 'fixed_internet',
    label: 'Fibra 300 Mega, galpão',
    address: 'Rua dos Ipês, 85, Guarulhos, SP',
  },
];

/** A company dated from today, with a manager and an employee. Its id is the seed. */
export function addCompany(
  world,
  {
    id: companyId,
    name = 'Horizonte Logística',
    managerName = 'Marina Duarte',
    cnpj: givenCnpj,
    lineCount = 6,
    billCount = 0,
    ticketCount = 0,
    daysIntoCycle = 19,
    usageDays = daysIntoCycle + 1,
    extrasPerLine,
    hasFixedServices = false,
  },
) {
  const random = createRandom(companyId);
  const cnpj =
    givenCnpj ?? cnpjFrom(`${random.between(10, 99)}${random.digits(6)}0001`);
  const billingCycleDay = Math.min(
    28,
    Number(addDays(saoPauloDay(world.clock.now()), -daysIntoCycle).slice(8)),
  );
  const fixedServices = hasFixedServices ? FIXED_SERVICES : [];

  world.put(companyId, 'company', companyId, {
    name,
    cnpj,
    billingCycleDay,
    lineCount,
    fixedServices,
  });
  addLines(world, { companyId, lineCount, billingCycleDay, usageDays, random });
  addBills(world, {
    companyId,
    billCount,
    fixedServices,
    extrasPerLine,
    random,
  });

  function member(role, person, lineId) {
    const login = addPerson(world, {
      subject: `${companyId}-${role}`,
      password: SAMPLE_PASSWORD,
      ...person,
    });
    grant(world, { subject: login.subject, role, companyId, lineId });
    return { ...login, role, companyId, lineId };
  }
  const manager = member('manager', {
    name: managerName,
    phone: randomMobile(random),
    cnpj,
  });
  const { holderLabel, msisdn } = world.get(companyId, 'line', 'line-1');
  const employee = member(
    'employee',
    { name: holderLabel, phone: msisdn },
    'line-1',
  );
  addTickets(world, {
    companyId,
    ticketCount,
    fixedServices,
    requesterId: manager.subject,
    random,
  });

  return { companyId, name, cnpj, manager, employee };
}
