import { i18n } from '@/locales/i18n';
import { toastShown } from '@/store/notices';
import type { Thunk } from '@/store/store';
import type { NightView } from './api/nights';
import { SERVER_URL } from './server-address';
import { offerLink } from './share-sheet';

const shareLink =
  (text: string, path: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const url = SERVER_URL + path;
    const outcome = await offerLink(text, url).catch(() => 'failed' as const);
    if (outcome !== 'offered') dispatch(toastShown(i18n.t(`share.${outcome}`, { url })));
  };

export type SharedNight = Pick<NightView, 'id' | 'title' | 'occurrenceDate' | 'weekly'> & { hasOtherDates?: boolean };

/** A night with one date is linked without it, so that the link still holds if the night moves. */
export const shareNight = ({ id, title, occurrenceDate, weekly, hasOtherDates }: SharedNight) =>
  shareLink(title, `/nights/${id}${weekly || hasOtherDates ? `?date=${occurrenceDate}` : ''}`);

export const inviteFriend = (ownId: string) => shareLink(i18n.t('share.invitation'), `/invite/${ownId}`);
