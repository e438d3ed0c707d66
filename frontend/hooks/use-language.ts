import type { Language } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';

export const useLanguage = () => useTranslation().i18n.language as Language;
