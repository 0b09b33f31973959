// Typing in the last row of new variants puts a blank one under it, so one save can add any number.
const rows = document.querySelector('[data-new-variants]');
const blank = document.querySelector('#new-variant').innerHTML;

rows.addEventListener('input', ({ target }) => {
  const last = rows.lastElementChild;
  if (!last.contains(target)) return;
  const row = Number(last.dataset.row) + 1;
  rows.insertAdjacentHTML('beforeend', blank.replaceAll('{row}', row).replaceAll('{number}', row + 1));
});
