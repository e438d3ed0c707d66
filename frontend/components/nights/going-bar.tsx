import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Words } from '@/components/ui/text';
import { useGoingState } from '@/hooks/use-live-counts';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch, useOffline } from '@/hooks/use-store';
import type { NightView } from '@/services/api/nights';
import { tapGoing } from '@/services/going';
import { layout } from '@/styles/theme';

type Markable = Pick<NightView, 'id' | 'occurrenceDate' | 'endAt'>;

const useEnded = ({ endAt }: Markable) => Date.parse(endAt!) <= useNow();

export function GoingToggle({ night, label, large }: { night: Markable; label: string; large?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { going } = useGoingState(night);
  const offline = useOffline();
  const ended = useEnded(night);
  return (
    <Button
      role="switch"
      aria-checked={going}
      label={label}
      title={t(going ? 'night.youAreGoing' : 'night.imGoing')}
      icon={going ? 'checkmark-circle' : 'add'}
      look={going ? 'highlighted' : large ? 'filled' : 'outlined'}
      disabled={offline || ended}
      onPress={() => dispatch(tapGoing({ nightId: night.id, occurrenceDate: night.occurrenceDate! }, !going))}
      style={large && { minHeight: 52 }}
    />
  );
}

export function GoingBar({ night }: { night: NightView }) {
  const { t } = useTranslation();
  return (
    <>
      {useEnded(night) && (
        <Words size="detail" tone="hint" style={layout.centred}>
          {t('night.ended')}
        </Words>
      )}
      <GoingToggle large night={night} label={t('night.imGoing')} />
    </>
  );
}
