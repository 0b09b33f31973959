// A double click is one click, even when the next page arrives between its halves.
// This is not a module, since a module runs only after the page can already be clicked.
const PAUSE_MS = 600;
const NEAR_PX = 44;
const CONTROLS = 'a, button, summary, label, input';
const LAST_CLICK = 'lastClick';

const isRecent = (time) => Math.abs(Date.now() - time) < PAUSE_MS;

// When the page was drawn, each <details> opened and each form sent.
const happenedAt = new WeakMap([[document, Date.now()]]);
for (const type of ['DOMContentLoaded', 'toggle']) {
  addEventListener(type, ({ target }) => happenedAt.set(target, Date.now()), true);
}

const hasJustAppeared = (control) =>
  [document, control.closest('details')].some((holder) => isRecent(happenedAt.get(holder)));

const placeOf = (control) => {
  const { x, y } = control.parentElement.getBoundingClientRect();
  // Offsets leave out the dip of a button that is being pressed.
  return [x, y, control.offsetLeft, control.offsetTop, control.checkVisibility()].join();
};

// Where this page's other controls were at the last click. One that has not moved was aimed at.
let neighbours = new Map();

function isSecondHalf({ clientX, clientY }, control) {
  const last = JSON.parse(sessionStorage.getItem(LAST_CLICK));
  if (!last || !isRecent(last.at) || Math.hypot(clientX - last.x, clientY - last.y) > NEAR_PX) return false;
  return neighbours.get(control) !== placeOf(control);
}

function ignore(event) {
  event.preventDefault();
  event.stopImmediatePropagation();
}

function screenClick(event) {
  const control = event.target.closest(CONTROLS);
  // A click with no count comes from the keyboard.
  if (!control || event.detail === 0) return;
  const tooSoon = control.matches('[data-confirms]') && hasJustAppeared(control);
  if (tooSoon || isSecondHalf(event, control)) return ignore(event);

  sessionStorage.setItem(LAST_CLICK, JSON.stringify({ at: Date.now(), x: event.clientX, y: event.clientY }));
  const others = [...document.querySelectorAll(CONTROLS)].filter((other) => other !== control);
  neighbours = new Map(others.map((other) => [other, placeOf(other)]));
}

// Enter, pressed twice, would otherwise send a form twice.
function screenSubmit(event) {
  if (isRecent(happenedAt.get(event.target))) return ignore(event);
  happenedAt.set(event.target, Date.now());
}

addEventListener('click', screenClick, true);
addEventListener('submit', screenSubmit, true);
