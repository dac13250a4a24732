import axe from 'axe-core';
import { expect, test } from '../support/app';
import { createTours } from '../support/screen-tour';

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [tourName, colorScheme] of [
  ['emptyApp', 'light'],
  ['records', 'light'],
  ['records', 'dark'],
  ['recording', 'light'],
  ['tradesAndStats', 'dark'],
  ['shelves', 'light'],
]) {
  test(`the ${tourName} screens pass axe and log no error in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    const consoleErrors = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    await page.addScriptTag({ content: axe.source });

    // Polled, because text that is still fading in has low contrast.
    const scanScreen = (name) => expect.poll(() => listSeriousViolations(page), name).toEqual([]);
    await createTours(app, 'en', scanScreen)[tourName]();
    expect(consoleErrors).toEqual([]);
  });
}
