import type { NightDetail } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Words } from '@/components/ui/text';
import { useGoingState } from '@/hooks/use-live-counts';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch, useOffline } from '@/hooks/use-store';
import { tapGoing } from '@/services/counts';
import { layout } from '@/styles/theme';

export function GoingBar({ night }: { night: NightDetail }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { going } = useGoingState(night);
  const offline = useOffline();
  const ended = Date.parse(night.endAt!) <= useNow();

  return (
    <>
      {ended && (
        <Words size="detail" tone="hint" style={layout.centred}>
          {t('night.ended')}
        </Words>
      )}
      <Button
        role="switch"
        aria-checked={going}
        title={t('night.imGoing')}
        icon={going ? 'checkmark-circle' : 'add'}
        look={going ? 'highlighted' : 'filled'}
        disabled={offline || ended}
        onPress={() => dispatch(tapGoing({ nightId: night.id, occurrenceDate: night.occurrenceDate! }, !going))}
        style={{ minHeight: 52 }}
      />
    </>
  );
}
