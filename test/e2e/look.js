import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { fromRoot } from '../../dev/stack/root.js';
import { findBrokenWords } from './findBrokenWords.js';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SIZES = [
  { size: '320', width: 320, height: 640 },
  { size: '430', width: 430, height: 860 },
  { size: 'large-text', width: 360, height: 740, largeText: true },
];

/** Waits until fonts have loaded and nothing has moved for a few frames. */
const settle = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const isFading = () =>
      document
        .getAnimations()
        .some(
          each =>
            each.playState === 'running' &&
            each.effect.getTiming().iterations === 1,
        );
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (stillFrames++ < 8 || isFading()) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });

const chooseLanguage = (page, payload) =>
  page.evaluate(action => window.services.store.dispatch(action), {
    type: 'preferences/languageChosen',
    payload,
  });

const hiddenHeight = page =>
  page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          each =>
            !each.closest('[aria-hidden=true]') &&
            getComputedStyle(each).overflowY === 'auto',
        )
        .map(each => each.scrollHeight - each.clientHeight),
    ),
  );

export async function expectWholeWords(page, where) {
  await settle(page);
  expect.soft(await findBrokenWords(page), where).toEqual([]);
}

async function capture({ page, setPhone }, name, whole) {
  const viewport = page.viewportSize();
  const chosen = await page.evaluate(
    () => window.services.store.getState().preferences.language,
  );
  for (const language of ['en', 'pt-BR']) {
    await chooseLanguage(page, language);
    for (const { size, width, height, largeText } of SIZES) {
      const title = `${name}.${language}.${size}`;
      await setPhone('largeText', Boolean(largeText));
      await page.setViewportSize({ width, height });
      if (whole) {
        await settle(page);
        await page.setViewportSize({
          width,
          height: Math.min(2000, height + (await hiddenHeight(page))),
        });
      }
      await expectWholeWords(page, title);
      // A notice is the system's, and keeps the language in which it was posted.
      await page.screenshot({
        style: '.notice { display: none }',
        path: fromRoot(`test-results/screenshots/${title}.png`),
      });
    }
  }
  await chooseLanguage(page, chosen);
  await setPhone('largeText', false);
  await page.setViewportSize(viewport);
  await settle(page);
}

/** Checks the screen's words and access, and under `npm run screenshots` captures it; `whole` includes what scrolls. */
export async function look(app, name, { whole = false } = {}) {
  const { page } = app;
  await expectWholeWords(page, name);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA)
    .setLegacyMode()
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(found, `WCAG AA on ${name}`).toEqual([]);
  if (process.env.SCREENSHOTS) {
    await capture(app, name, whole);
  }
}
