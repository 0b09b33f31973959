// Keeps the order queue current. Only the parts marked data-live are redrawn, so the search form is left alone.
const REPLY_WITHIN_MS = 8000;
const REACTION_MS = 600;

const paused = document.querySelector('[data-paused]');
let { refresh } = document.querySelector('[data-refresh]').dataset;
let { title } = document;
let isAsking = false;

let pointer = { clientX: -1, clientY: -1, buttons: 0 };
for (const type of ['pointermove', 'pointerdown', 'pointerup', 'pointercancel'])
  addEventListener(type, (event) => (pointer = event), true);

const linkUnderPointer = () =>
  document.elementFromPoint(pointer.clientX, pointer.clientY)?.closest('a')?.href;

// A link that a redraw has just slid under the pointer is not the one that was aimed at.
let intruder = {};
addEventListener('click', (event) => {
  const isAccident = event.detail > 0 && Date.now() < intruder.until;
  if (isAccident && intruder.href === event.target.closest('a')?.href) event.preventDefault();
});

/** Changes only what differs, so that focus, a selection and scrolling stay as they are. */
function update(shown, fresh) {
  if (shown.isEqualNode(fresh)) return;
  if (!shown.cloneNode().isEqualNode(fresh.cloneNode())) return shown.replaceWith(fresh);
  const [before, after] = [[...shown.childNodes], [...fresh.childNodes]];
  after.forEach((child, at) => (before[at] ? update(before[at], child) : shown.append(child)));
  for (const child of before.slice(after.length)) child.remove();
}

function redraw(page) {
  const [aimedAt, focused] = [linkUnderPointer(), document.activeElement];
  const parts = page.querySelectorAll('[data-live]');
  document.querySelectorAll('[data-live]').forEach((part, at) => update(part, parts[at]));

  if (!focused.isConnected)
    [...document.links].find(({ href }) => href === focused.href)?.focus({ preventScroll: true });
  const href = linkUnderPointer();
  if (href && href !== aimedAt) intruder = { href, until: Date.now() + REACTION_MS };
  refresh = page.querySelector('[data-refresh]').dataset.refresh;
}

/** Gives why the queue could not be read, if it could not. */
async function ask() {
  const reply = await fetch(refresh, { redirect: 'manual', signal: AbortSignal.timeout(REPLY_WITHIN_MS) });
  if (reply.type === 'opaqueredirect') return 'Signed out';
  if (!reply.ok) return 'Not updating';
  if (reply.status === 204) return null;
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  title = page.title;
  // In the middle of a click, the redraw is left to the next tick.
  if (pointer.buttons !== 1) redraw(page);
  return null;
}

async function tick() {
  if (isAsking) return;
  isAsking = true;
  const trouble = await ask().catch(() => 'Not updating');
  isAsking = false;
  document.title = trouble ? `${trouble} · Back office` : title;
  for (const notice of paused.children) notice.hidden = notice.dataset.trouble !== trouble;
}

new Worker('/office/static/ticks.js').addEventListener('message', tick);
document.addEventListener('visibilitychange', () => document.hidden || tick());
