import { element } from './element.js';
import { phone } from './phone.js';

const { settings, samples } = window.preview;

const CONTROLS = {
  'The next order': [
    ['Refuse', 'failNext', { fault: 'refuse' }],
    ['Stall', 'failNext', { fault: 'stall' }],
    ['Drop the reply', 'failNext', { fault: 'drop' }],
  ],
  'Pending orders': [
    ['Complete stalled ones', 'releaseOrders'],
    ['Poll now', 'sweep'],
    ['Poll 10 minutes on', 'sweep', { aheadMs: 10 * 60 * 1000 }],
    ['Carrier down', 'setDown', { down: true }],
    ['Carrier up', 'setDown', { down: false }],
  ],
  Bills: [
    ['Pay the oldest', 'payBill'],
    ['Pay R$ 100 of it', 'payBill', { amountCents: 10000 }],
    ['Issue the next', 'issueBill'],
  ],
  'The latest open ticket': [
    ['In progress', 'moveTicket', { status: 'in_progress' }],
    ['Schedule a visit', 'moveTicket', { status: 'visit_scheduled' }],
    ['Resolve', 'moveTicket', { status: 'resolved' }],
    ['Cancel', 'moveTicket', { status: 'cancelled' }],
  ],
  'SIM swaps': [
    ['Finish', 'finishSimSwaps', { status: 'done' }],
    ['Reject', 'finishSimSwaps', { status: 'rejected' }],
  ],
  Other: [
    [
      'Send a push',
      'sendPush',
      {
        title: 'Alinha',
        body: 'Há novos benefícios para você.',
        link: 'alinha://benefits',
      },
    ],
    ...[
      ['Require an update', '99.0.0'],
      ['Allow this version', '1.0.0'],
    ].map(([label, minSupportedVersion]) => [
      label,
      'patch',
      {
        feedId: 'catalog',
        type: 'appConfig',
        id: 'app',
        fields: { minSupportedVersion },
      },
    ]),
  ],
};

const find = selector => document.querySelector(selector);
const say = text => find('output').replaceChildren(text);

async function run([label, name, input]) {
  const response = await fetch(`${settings.standInsUrl}/control/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ companyId: find('#company').value, ...input }),
  });
  say(`${label}: ${response.ok ? 'done' : 'failed'}`);
}

for (const { identifier, who } of [
  ...samples.logins,
  { identifier: samples.password, who: 'The password of them all' },
]) {
  const onclick = () =>
    navigator.clipboard
      .writeText(identifier)
      .then(() => say(`Copied ${identifier}`));
  find('#logins')
    .appendChild(element('li'))
    .append(element('button', { textContent: identifier, onclick }), who);
}

find('#company').append(
  ...samples.companies.map(
    ({ companyId, name }) => new Option(name, companyId),
  ),
);

for (const [title, controls] of Object.entries(CONTROLS)) {
  find('#controls').append(
    element('h3', { textContent: title }),
    ...controls.map(control =>
      element('button', {
        textContent: control[0],
        onclick: () => run(control),
      }),
    ),
  );
}

for (const box of document.querySelectorAll('[type=checkbox]')) {
  box.checked = phone.get(box.name);
  box.onchange = () => phone.set(box.name, box.checked);
}

find('form').onsubmit = event => {
  event.preventDefault();
  phone.set('link', event.target.link.value);
};
