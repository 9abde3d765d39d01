export const errorSentence = (t, { code, values }) =>
  t([`errors.${code}`, 'errors.unexpected'], { replace: values });

/** The name under which the locales describe an order or a line's change. */
export function changeNameOf(kind, { enabled }) {
  if (kind === 'roaming') {
    return enabled ? 'roamingOn' : 'roamingOff';
  }
  return kind;
}
