import { LANGUAGES } from '@alinha/functions/domain';
import { createInstance } from 'i18next';
import en from './en.json';
import ptBR from './pt-BR.json';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
