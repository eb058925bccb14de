import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures.js';

// Matches "common.save" and "{{count}}", but no e-mail address, link or file name.
const RAW_TEXT_KEY =
  /(?<![\w@./-])[a-z][A-Za-z]+\.(?!pdf|jpg|csv|xlsx|zip)[a-z]\w{2,}(?![\w@.])|\{\{\w+\}\}/g;

const listAxeFindings = async (page) => {
  // The legacy mode runs in the page itself, where the default mode opens a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

// The app's containers clip their content, so the document's scrollWidth would show no overflow.
const listOverflowingElements = (page) =>
  page.evaluate(() => {
    const isInHorizontalScroller = ({ parentElement: parent }) =>
      Boolean(parent) &&
      (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent));
    const exceedsViewport = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    };
    return [...document.body.querySelectorAll('*')]
      .filter((element) => exceedsViewport(element) && !isInHorizontalScroller(element))
      .map((element) => `${element.tagName}: ${element.textContent.slice(0, 60)}`);
  });

const listRawTextKeys = async (page) => {
  const text = await page.evaluate(() =>
    [
      document.title,
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ].join('\n'),
  );
  return text.match(RAW_TEXT_KEY) ?? [];
};

/** Checks the page once nothing is loading. It asserts softly, so one run reports every screen. */
export const checkScreen = async ({ page }, screenName) => {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role="progressbar"]:not([aria-valuenow]):visible')).toHaveCount(0);
  const findings = {
    axe: await listAxeFindings(page),
    overflow: await listOverflowingElements(page),
    rawTextKeys: await listRawTextKeys(page),
  };
  expect.soft(findings, screenName).toEqual({ axe: [], overflow: [], rawTextKeys: [] });
};
