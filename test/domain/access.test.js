import {
  linkTo,
  mustUpdate,
  resolveLink,
  SCREENS,
} from '../../functions/domain/index.js';

const employee = { role: 'employee', companyId: 'a' };
const manager = { role: 'manager', companyId: 'b' };
const person = { current: employee, memberships: [employee, manager] };

test.each(Object.entries(SCREENS).filter(([, { path }]) => path))(
  'a link to %s leads there',
  (screen, { roles, param }) => {
    const membership = roles.includes('manager') ? manager : employee;
    const params = param ? { [param]: 'user-1:Ab_9' } : {};
    expect(
      resolveLink(
        linkTo({ screen, params, companyId: membership.companyId }),
        person,
      ),
    ).toEqual({ membership, screen, params });
  },
);

test.each([
  'alinha://bills',
  'alinha://bills?company=a',
  'alinha://support?company=c',
  'alinha://support/a/b',
  'alinha://support/%2e%2e',
  'https://packages',
  '',
])('"%s" lands on Home', link => {
  expect(resolveLink(link, person)).toEqual({
    membership: employee,
    screen: 'Home',
    params: {},
  });
});

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['1.0.0', '1.0.0', false],
  ['1.0.0', undefined, false],
  ['1.0.0', 'two', false],
  ['1.0.0', 2, false],
])(
  'version %s under a minimum of %s must update: %s',
  (installed, minimum, expected) => {
    expect(mustUpdate(installed, minimum)).toBe(expected);
  },
);
