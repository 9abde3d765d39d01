// What the phone's system would draw over the app.
import { element } from './public/element.js';

/** Resolves with the label of the button that closed it. */
export function showSystemSheet({ title, link, buttons }) {
  const dialog = element('dialog', {
    className: 'system',
    ariaLabel: title,
    textContent: title,
  });
  dialog.append(
    ...(link
      ? [
          element('a', {
            href: link.url,
            download: link.name,
            textContent: link.name,
          }),
        ]
      : []),
    ...buttons.map(label =>
      element('button', {
        textContent: label,
        onclick: () => dialog.close(label),
      }),
    ),
  );
  document.body.appendChild(dialog).showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

const NOTICE_MS = 6000;

export const clearSystemNotices = () =>
  document.querySelectorAll('.notice').forEach(notice => notice.remove());

export function showSystemNotice({ title, body, onPress }) {
  const notice = element('button', {
    className: 'system notice',
    textContent: `${title}: ${body}`,
  });
  notice.onclick = () => {
    notice.remove();
    onPress();
  };
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_MS);
}
