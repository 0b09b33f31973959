// Every page works without this script, which adds a few conveniences.
for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

// An import's progress.
if (document.querySelector('[data-reload]')) setTimeout(() => location.reload(), 1000);

document.querySelector('[aria-invalid]')?.focus();

// Leaving a page asks first if it would lose typing, as saving one of a product's forms would the other's.
const unsaved = new Set();
addEventListener('input', ({ target: { form } }) => form?.method === 'post' && unsaved.add(form));
addEventListener('submit', ({ target }) => unsaved.delete(target));
addEventListener('beforeunload', (event) => unsaved.size > 0 && event.preventDefault());

// A browser does not send a file's date, and that is a stock file's count time.
addEventListener('formdata', ({ target: form, formData }) => {
  if (formData.has('lastModified'))
    formData.set('lastModified', form.elements.file.files[0]?.lastModified ?? '');
});
