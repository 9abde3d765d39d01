import { stackSettings } from './stackSettings.js';

// Covered screens stay in the page, hidden from assistive technology.
const IN_FRONT = 'xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]';

/** What a person can do with the app on a Playwright page. */
export function driveApp(page) {
  const { siteUrl, ports } = stackSettings();
  const isServer = url =>
    [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));
  const byRole = role => name =>
    page.getByRole(role, { name, exact: typeof name === 'string' });
  const inFront = locator => locator.and(page.locator(IN_FRONT));

  const app = {
    page,
    isServer,
    button: byRole('button'),
    radio: byRole('radio'),
    tab: byRole('tab'),
    heading: byRole('heading'),
    field: label => inFront(page.getByLabel(label, { exact: true })),
    text: text => inFront(page.getByText(text)),
    part: testId => inFront(page.getByTestId(testId)),
    toast: page.getByTestId('toast'),
    sheet: page.getByRole('dialog'),

    launch: link =>
      page.goto(
        `${siteUrl}/app.html${link ? `?link=${encodeURIComponent(link)}` : ''}`,
      ),
    setPhone: (name, value) =>
      page.evaluate(pair => window.phone.set(...pair), [name, value]),
    openLink: link => app.setPhone('link', link),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    back: () => app.button('Back').click(),

    stored: () =>
      page.evaluate(async () => {
        const { storage } = window.services.device;
        return storage.getMany(await storage.getAllKeys());
      }),

    /** Closes the app once what it has begun to save is saved, and opens it again. */
    async relaunch(link) {
      await page.evaluate(() =>
        window.services.store.dispatch((_, __, { flush }) => flush()),
      );
      await app.stored();
      await app.launch(link);
    },

    async submitSignIn({ identifier, password }) {
      await app.field('CNPJ or phone number').fill(identifier);
      await app.field('Password').fill(password);
      await app.button('Sign in').click();
    },

    async signIn(login, link) {
      await app.launch(link);
      await app.submitSignIn(login);
      await app.field('Password').waitFor({ state: 'detached' });
    },

    async setAirplaneMode(isOn) {
      await (isOn
        ? page.route(isServer, route => route.abort())
        : page.unroute(isServer));
      await app.setPhone('offline', isOn);
    },
  };
  return app;
}
