import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { isSignInLink } from '@/services/sign-in';

export type ProfilePart = 'you' | 'friends' | 'alerts';

export type TabRoutes = {
  Today: undefined;
  Map: undefined;
  Artists: undefined;
  Profile: { part?: ProfilePart } | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Night: { id: string; date?: string };
  Artist: { id: string };
  MyNights: undefined;
  Search: undefined;
  /** `copyOf` starts a new night from that one. */
  Editor: { id?: string; date?: string; copyOf?: string } | undefined;
  Moderation: undefined;
  /** `id` is that of the person who sent the link. */
  Invite: { id: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  filter: (url) => !isSignInLink(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Map: 'map', Artists: 'artists', Profile: 'profile/:part?' } },
      Night: 'nights/:id',
      Artist: 'artists/:id',
      Search: 'search',
      MyNights: 'my-nights',
      Editor: 'editor/:id?',
      Moderation: 'moderation',
      Invite: 'invite/:id',
    },
  },
};
