import { ROLES } from './access.js';

const MANAGER = ['manager'];
const EMPLOYEE = ['employee'];

/** Who may open each screen, and the `alinha://` path of those a link opens. */
export const SCREENS = {
  Home: { roles: ROLES, path: 'home' },
  Bills: { roles: MANAGER, path: 'bills' },
  BillDetail: { roles: MANAGER, path: 'bills', param: 'billId' },
  Lines: { roles: MANAGER, path: 'lines' },
  LineDetail: { roles: MANAGER, path: 'lines', param: 'lineId' },
  RenameLine: { roles: MANAGER },
  SimSwap: { roles: MANAGER },
  LineUsage: { roles: MANAGER, path: 'usage', param: 'lineId' },
  UsageOverview: { roles: MANAGER, path: 'usage' },
  Packages: { roles: EMPLOYEE, path: 'packages' },
  Support: { roles: ROLES, path: 'support' },
  NewTicket: { roles: ROLES, path: 'new-ticket' },
  TicketDetail: { roles: ROLES, path: 'support', param: 'ticketId' },
  Benefits: { roles: ROLES, path: 'benefits' },
  BenefitDetail: { roles: ROLES, path: 'benefits', param: 'offerId' },
  Redemptions: { roles: ROLES, path: 'redemptions' },
  Assistant: { roles: ROLES, path: 'assistant' },
  More: { roles: ROLES, path: 'more' },
  Feedback: { roles: ROLES },
  Picker: { roles: ROLES },
};

const ID = '[a-z0-9][\\w:-]{0,159}';
const LINK = new RegExp(`^alinha://([a-z-]*)(?:/(${ID}))?/?(?:[?#].*)?$`, 'i');
const COMPANY = /[?&]company=([^&#]*)/;

export const mayOpen = (role, screen) =>
  SCREENS[screen]?.roles?.includes(role) ?? false;

export function linkTo({ screen, params, companyId }) {
  const { path, param } = SCREENS[screen];
  const id = param ? `/${params[param]}` : '';
  return `alinha://${path}${id}${companyId ? `?company=${companyId}` : ''}`;
}

function parseLink(url) {
  const [, path, id] = url.trim().replace(/%3a/gi, ':').match(LINK) ?? [];
  const [screen, { param }] = Object.entries(SCREENS).find(
    ([, entry]) =>
      path &&
      entry.path === path.toLowerCase() &&
      Boolean(entry.param) === Boolean(id),
  ) ?? ['Home', {}];
  return {
    screen,
    params: param ? { [param]: id } : {},
    companyId: url.match(COMPANY)?.[1],
  };
}

/**
 * Where a link leads this person. One that names a company switches to their
 * membership in it; whatever they may not open lands on Home.
 */
export function resolveLink(url, { current, memberships }) {
  const { screen, params, companyId } = parseLink(url);
  const candidates = companyId
    ? [current, ...memberships].filter(each => each?.companyId === companyId)
    : [current];
  const membership = candidates.find(
    each => each && mayOpen(each.role, screen),
  );
  return membership
    ? { membership, screen, params }
    : { membership: current, screen: 'Home', params: {} };
}
