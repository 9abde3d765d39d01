import { expect, test as base } from '@playwright/test';
import { connectAdmin } from '../../dev/stack/connectAdmin.js';
import { hashedId } from '../../functions/firestore/hashedId.js';
import { PHONE } from '../support/chromium.js';
import { driveApp } from '../support/driveApp.js';
import { imported } from '../support/mirrored.js';
import { stackSettings } from '../support/stackSettings.js';
import { addCompany, control, signInOverHttp } from '../support/wire.js';
import { expectWholeWords, look } from './look.js';

export { control, expect };

export const { db } = connectAdmin(stackSettings().projectId);

const companyCounts = {};

/** A new company at the carrier, brought into Firestore by its manager's first sign-in. */
export async function importCompany(options) {
  // Its id is its seed, so a test gets the same companies on every run.
  const { testId } = base.info();
  companyCounts[testId] = (companyCounts[testId] ?? 0) + 1;
  const id = `c${hashedId(`${testId} ${companyCounts[testId]}`).slice(0, 8)}`;
  const company = await addCompany({ id, ...options });
  await signInOverHttp(company.manager);
  await imported(db, company.companyId);
  return company;
}

async function lendApp(page, provide) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  const app = driveApp(page);
  await provide({
    ...app,
    look: (name, options) => look(app, name, options),
    expectWholeWords: () => expectWholeWords(page),
  });
  await control('clearFaults');
  expect(errors).toEqual([]);
}

export const test = base.extend({
  app: ({ page }, provide) => lendApp(page, provide),

  async secondPhone({ browser }, provide) {
    const context = await browser.newContext(PHONE);
    await lendApp(await context.newPage(), provide);
    await context.close();
  },
});

/** Lets the next call to a function take effect, but loses its reply. */
export const loseReplyOf = (app, name, meanwhile) =>
  app.page.route(
    `**/${name}`,
    async route => {
      await meanwhile?.();
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

export const patchLine = ({ companyId }, id, fields) =>
  control('patch', { feedId: companyId, type: 'line', id, fields });
