import './plural-rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setPageLanguage } from '@/services/page-address';
import { english } from './en';
import { portuguese } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const LANGUAGES = { 'pt-PT': 'Português', en: 'English' };
const CHOSEN = 'language';

export const i18n = createInstance();
i18n.on('languageChanged', setPageLanguage);
void i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'pt' ? 'pt-PT' : 'en',
  resources: { 'pt-PT': { translation: portuguese }, en: { translation: english } },
  // React shows text as text, and what people typed is never read as a key or a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
  initAsync: false,
});

export async function chooseLanguage(language: string) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(CHOSEN, language);
}

export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(CHOSEN).catch(() => null);
  if (chosen) await i18n.changeLanguage(chosen);
}
