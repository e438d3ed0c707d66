import './plural-rules';
import type { Language } from '@nightlife/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bundles } from '@/services/bundles';
import { setPageLanguage } from '@/services/page-address';
import { deviceLanguage } from './device-language';
import type { english } from './en';
import { portuguese } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const CHOSEN = 'language';

export const i18n = createInstance();
i18n.on('languageChanged', setPageLanguage);
void i18n.use(initReactI18next).init({
  lng: 'pt-PT',
  resources: { 'pt-PT': { translation: portuguese } },
  // React shows text as text, and what people typed is never read as a key or a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
  initAsync: false,
});

async function showLanguage(language: Language) {
  if (language === 'en') i18n.addResourceBundle('en', 'translation', (await bundles.english()).english);
  await i18n.changeLanguage(language);
}

/** Rejects if that language's words could not be fetched. */
export async function chooseLanguage(language: Language) {
  await showLanguage(language);
  await AsyncStorage.setItem(CHOSEN, language);
}

/** Without its words, the app stays in Portuguese. scripts/export-web.ts makes the same choice, to fetch them early. */
export async function restoreLanguage() {
  const wanted = (await AsyncStorage.getItem(CHOSEN).catch(() => null)) ?? deviceLanguage();
  await showLanguage(wanted.startsWith('pt') ? 'pt-PT' : 'en').catch(() => {});
}
