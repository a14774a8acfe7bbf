// Runs in the browser, on the stand-in payment page.
const form = document.querySelector('form');

form?.addEventListener('submit', async (event) => {
  event.preventDefault();
  const options = new FormData(form);
  const response = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ outcome: event.submitter.value, callback: options.has('callback') }),
  });
  const { returnUrl } = await response.json();
  if (response.ok && options.has('return')) location.replace(returnUrl);
  else location.reload();
});

for (const button of document.querySelectorAll('button')) button.disabled = false;
