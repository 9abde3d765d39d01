import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../Utils/createFormat';
import { errorPhrase, say } from '../Utils/sentences';

/** Translation and formatting in the user's language. `explain` turns an error code into its sentence. */
export function useWords() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  return useMemo(
    () => ({
      t,
      language,
      format: createFormat(language),
      explain: (code, values) =>
        code ? say(t, [errorPhrase({ code, values })]) : null,
    }),
    [t, language],
  );
}
