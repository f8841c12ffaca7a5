import {createInstance} from 'i18next';
import type {TFunction} from 'i18next';
import type {Language} from '../lib/Domain/profile';
import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ko};
  }
}

export type Translator = TFunction;

// Hermes has no Intl.PluralRules, so i18next applies the English rule there.
// Korean plural messages therefore define both `_one` and `_other`.
const i18n = createInstance();
i18n.init({
  initAsync: false,
  interpolation: {escapeValue: false},
  lng: 'ko',
  resources: {en: {translation: {...en}}, ko: {translation: {...ko}}},
});

const TRANSLATORS: Record<Language, Translator> = {
  en: i18n.getFixedT('en'),
  ko: i18n.getFixedT('ko'),
};

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
