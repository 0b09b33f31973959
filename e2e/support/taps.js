// The app tells a double tap by the times on its events. A test sets those times, so that its taps mean the same
// however fast or slow the machine is, and nothing has to sleep.
const PAUSE_MS = 1000;

/** From the next page load, each click is timed a clear pause after the one before. */
export const tapDeliberately = (page) =>
  page.addInitScript((pauseMs) => {
    let time = 0;
    const stamp = (event) => {
      const value = time + (window.nextTapAfterMs ?? pauseMs);
      Object.defineProperty(event, 'timeStamp', { value });
      if (event.type === 'click') time = value;
    };
    if (!window.tapsAreTimed)
      for (const type of ['mousedown', 'click']) window.addEventListener(type, stamp, true);
    window.tapsAreTimed = true;
  }, PAUSE_MS);

/**
 * Taps a control, then the same spot `gapMs` later, whatever is there by then. `between` is awaited before the
 * second tap, in place of the gap. `position` is where in the control the first lands; `slip` moves the second.
 */
export async function doubleTap(control, { gapMs = 200, between, position, slip = { x: 0, y: 0 } } = {}) {
  const page = control.page();
  const timeNextTap = (ms) => page.evaluate((after) => void (window.nextTapAfterMs = after), ms);
  await control.click({ trial: true, position });
  const box = await control.boundingBox();
  const x = box.x + (position?.x ?? box.width / 2);
  const y = box.y + (position?.y ?? box.height / 2);
  await page.mouse.click(x, y);
  await timeNextTap(gapMs);
  await (between ? between() : page.waitForTimeout(gapMs));
  await page.mouse.click(x + slip.x, y + slip.y);
  await timeNextTap(undefined);
}
