import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test.js';
import { CHRISTCHURCH, tour } from './support/tour.js';

test.use({ geolocation: CHRISTCHURCH, permissions: ['geolocation'], reducedMotion: 'reduce' });
test.describe.configure({ timeout: 600_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const found = [];
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          found.push(`${screen}: ${id} ${nodes[0].html.slice(0, 200)}`);
      }
    });
    expect(found).toEqual([]);
  });
}

/** Text that runs off the screen or out of a box that hides it, and controls too small for a glove. */
function layoutFaults() {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrollsSideways = (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const faults = [];
  for (const element of [...document.querySelectorAll('div[dir], h1, h2')].filter(shown)) {
    if (!element.textContent || ancestors(element).some(scrollsSideways)) continue;
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    const frames = ancestors(element).filter(
      (box) => getComputedStyle(box).overflowX === 'hidden' && box.clientWidth,
    );
    const outside = frames
      .map((box) => box.getBoundingClientRect())
      .some((box) => text.left < box.left - 1 || text.right > box.right + 1);
    const squashed = element.scrollHeight > element.clientHeight + 4;
    if (outside || squashed) faults.push(`clipped: ${element.textContent}`);
  }
  for (const control of [
    ...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=tab]'),
  ].filter(shown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44) faults.push(`small: ${control.ariaLabel}`);
  }
  return faults;
}

for (const textSize of ['100%', '200%']) {
  test(`nothing is clipped at 320 wide with text at ${textSize}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.addInitScript(
      (size) => addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size)),
      textSize,
    );
    const found = [];
    await tour(app, async (screen) =>
      found.push(...(await page.evaluate(layoutFaults)).map((fault) => `${screen}: ${fault}`)),
    );
    expect(found).toEqual([]);
  });
}
