import type { LegalPage } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { openOwnPage } from '@/services/page-address';
import { legalUrl } from '@/services/server-address';
import { layout } from '@/styles/theme';
import { Tappable } from './tappable';
import { Words } from './text';

export function LegalLinks({ pages = ['privacy', 'terms', 'delete-account'] }: { pages?: LegalPage[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={[layout.wrap, { justifyContent: 'center', columnGap: 18, rowGap: 0 }]}>
      {pages.map((page) => (
        <Tappable
          key={page}
          role="link"
          label={t(`legal.${page}`)}
          onPress={() => openOwnPage(legalUrl(page, language))}
        >
          <Words size="detail" tone="action" style={{ textDecorationLine: 'underline' }}>
            {t(`legal.${page}`)}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}
