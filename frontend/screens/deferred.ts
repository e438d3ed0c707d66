// What Today and Night Detail do not need. On the web it loads after them.
export { ModerateButton } from '@/components/moderation/moderate-button';
export { ArtistScreen } from './artist';
export { ArtistsScreen } from './artists';
export { EditorScreen } from './editor';
export { InviteScreen } from './invite';
export { ModerationScreen } from './moderation';
export { MyNightsScreen } from './my-nights';
export { OnboardingScreen } from './onboarding';
export { ProfileScreen } from './profile';
export { SearchScreen } from './search';
