// A phrase is `[key, values]`: text that is not yet in any language.

export const errorPhrase = ({ code, values }) => [
  [`errors.${code}`, 'errors.unexpected'],
  values,
];

export const say = (t, phrases) =>
  phrases.map(([key, values]) => t(key, { replace: values })).join(' ');

/** The name under which the locales describe an order or a line's change. */
export function changeNameOf(kind, { enabled }) {
  if (kind === 'roaming') {
    return enabled ? 'roamingOn' : 'roamingOff';
  }
  return kind;
}
