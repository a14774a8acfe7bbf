const REFRESH_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 50;

const getElement = (id) => document.getElementById(id);
const fetchJson = async (path) => (await fetch(path)).json();

function createElement(tagName, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

/** Leaves an unchanged list alone, so that a code in it can be selected and copied. */
function renderPairs(list, pairs) {
  if (list.textContent === pairs.flat().join('')) return;
  list.replaceChildren(
    ...pairs.map(([term, text]) =>
      createElement('div', createElement('dt', term), createElement('dd', text)),
    ),
  );
}

async function sendJson(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  getElement('status').textContent = response.ok ? 'Done.' : (await response.json()).title;
}

async function refreshPage() {
  const state = await fetchJson('/dev/state');
  const { items } = await fetchJson(
    `/dev/messages?to=${encodeURIComponent(getElement('recipient').value)}`,
  );
  const latestMessages = items.slice(-MAX_MESSAGE_COUNT).toReversed();
  getElement('now').textContent = new Date(state.now).toLocaleString('sv-SE', {
    timeZone: 'Asia/Seoul',
  });
  renderPairs(
    getElement('staff'),
    state.staff.map(({ loginId, code }) => [loginId, code]),
  );
  renderPairs(
    getElement('inbox'),
    latestMessages.map(({ channel, to, text }) => [`${channel} to ${to}`, text]),
  );
  return state;
}

function handleSubmit(formId, sendValues) {
  getElement(formId).addEventListener('submit', (event) => {
    event.preventDefault();
    void sendValues(Object.fromEntries(new FormData(event.target)));
  });
}

handleSubmit('clock', ({ time }) => sendJson('PUT', '/dev/clock', { now: `${time}:00+09:00` }));
handleSubmit('account', (account) => sendJson('POST', '/dev/website-accounts', account));

const { standIns, faultModes } = await refreshPage();
for (const { name, mode } of standIns) {
  const select = createElement('select', ...faultModes.map((faultMode) => new Option(faultMode)));
  select.value = mode;
  select.addEventListener('change', () =>
    sendJson('PUT', '/dev/faults', { name, mode: select.value }),
  );
  getElement('faults').append(createElement('label', name, select));
}
setInterval(refreshPage, REFRESH_INTERVAL_MS);
