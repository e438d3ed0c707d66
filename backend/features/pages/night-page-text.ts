import type { Language } from '@nightlife/contract';

const english = {
  locale: 'en-GB',
  everyWeekday: 'every Sunday|every Monday|every Tuesday|every Wednesday|every Thursday|every Friday|every Saturday',
  azores: '(Azores time)',
  poster: 'Poster',
  lineup: 'Lineup',
  directions: 'Directions',
  seeWho: 'Sign in to see who is going',
  ended: 'This night has ended.',
  otherDate:
    'This night is not on the date in the link. It may have been moved or cancelled. This is another of its dates.',
  closedTitle: 'Sign in to see this night',
  closed: 'Some nights are only for chosen universities. It may also have been cancelled.',
  failedTitle: 'The night could not be loaded',
  failed: 'Try again in a moment.',
  signIn: 'Sign in',
};

const portuguese: typeof english = {
  locale: 'pt-PT',
  everyWeekday:
    'todos os domingos|todas as segundas|todas as terças|todas as quartas|todas as quintas|todas as sextas|todos os sábados',
  azores: '(hora dos Açores)',
  poster: 'Cartaz',
  lineup: 'Line-up',
  directions: 'Como chegar',
  seeWho: 'Entra para veres quem vai',
  ended: 'Esta noite já terminou.',
  otherDate: 'Esta noite não é na data da ligação. Pode ter sido mudada ou cancelada. Esta é outra das suas datas.',
  closedTitle: 'Entra para veres esta noite',
  closed: 'Algumas noites são só para certas universidades. Também pode ter sido cancelada.',
  failedTitle: 'Não foi possível carregar a noite',
  failed: 'Tenta de novo daqui a pouco.',
  signIn: 'Entrar',
};

export const NIGHT_PAGE_TEXT = { en: english, 'pt-PT': portuguese } satisfies Record<Language, object>;
