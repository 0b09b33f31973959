// Every page works without this script. It adds the Print button and follows an import's progress.
for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

if (document.querySelector('[data-reload]')) setTimeout(() => location.reload(), 1000);
