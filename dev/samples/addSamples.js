import { formatCnpj, formatPhone } from '../../functions/domain/index.js';
import { addPerson, grant } from '../carrier/people.js';
import { addCompany, SAMPLE_PASSWORD } from './company.js';

/** Fills the carrier for `npm run dev`, and returns its companies and test logins. */
export function addSamples(world) {
  const main = addCompany(world, {
    id: 'horizonte',
    lineCount: 40,
    billCount: 14,
    ticketCount: 4,
    hasFixedServices: true,
  });
  const fresh = addCompany(world, {
    id: 'ipe',
    name: 'Ipê Estúdio Criativo',
    managerName: 'Caio Tavares',
    cnpj: '12ABC34501DE35',
  });
  const large = addCompany(world, {
    id: 'atlantica',
    name: 'Rede Atlântica de Varejo',
    managerName: 'Lúcia Prado',
    lineCount: 5000,
    billCount: 2,
    extrasPerLine: 3,
  });

  const person = (subject, name, phone) =>
    addPerson(world, { subject, name, phone, password: SAMPLE_PASSWORD });
  const both = person(
    'rafael',
    'Rafael Moreira',
    world.get(main.companyId, 'line', 'line-2').msisdn,
  );
  grant(world, {
    subject: both.subject,
    role: 'manager',
    companyId: main.companyId,
  });
  grant(world, {
    subject: both.subject,
    role: 'manager',
    companyId: fresh.companyId,
  });
  grant(world, {
    subject: both.subject,
    role: 'employee',
    companyId: main.companyId,
    lineId: 'line-2',
  });
  const unlinked = person('paula', 'Paula Reis', '+5511990000001');

  return {
    companies: [main, fresh, large].map(({ companyId, name }) => ({
      companyId,
      name,
    })),
    password: SAMPLE_PASSWORD,
    logins: [
      {
        identifier: formatCnpj(main.cnpj),
        who: 'Manager: 40 lines, 14 bills, fixed services',
      },
      {
        identifier: formatCnpj(fresh.cnpj),
        who: 'Manager: mobile only, no bills',
      },
      { identifier: formatCnpj(large.cnpj), who: 'Manager: 5,000 lines' },
      {
        identifier: formatPhone(main.employee.phone),
        who: 'Employee at 85% of their data',
      },
      {
        identifier: formatPhone(both.phone),
        who: 'Manages two companies and holds a line',
      },
      { identifier: formatPhone(unlinked.phone), who: 'No membership' },
    ],
  };
}
