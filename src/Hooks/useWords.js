import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../Utils/createFormat';
import { errorPhrase, say } from '../Utils/sentences';

const WordsContext = createContext(null);

/** Subscribes to the language once, where every list row would otherwise do so as it mounts. */
export function WordsProvider({ i18n, children }) {
  const { t } = useTranslation(undefined, { i18n });
  const { language } = i18n;
  const words = useMemo(
    () => ({
      t,
      language,
      format: createFormat(language),
      explain: (code, values) =>
        code ? say(t, [errorPhrase({ code, values })]) : null,
    }),
    [t, language],
  );
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** Translation and formatting in the user's language. `explain` turns an error code into its sentence. */
export const useWords = () => useContext(WordsContext);
