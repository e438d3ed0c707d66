import { APP_NAME } from '@nightlife/contract/vocabulary';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query';
import { useBackgroundWork } from '@/hooks/use-background-work';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useLocating } from '@/hooks/use-locating';
import { usePushes } from '@/hooks/use-pushes';
import { useAppSelector } from '@/hooks/use-store';
import { NightScreen } from '@/screens/night';
import { TodayScreen } from '@/screens/today';
import { accountApi } from '@/services/api/account';
import { catalogApi } from '@/services/api/catalog';
import { friendsApi } from '@/services/api/friends';
import { queueApi } from '@/services/api/queue';
import { selectMe } from '@/services/profile';
import { takeNewRelease } from '@/services/releases';
import { usePalette, useWide } from '@/styles/theme';
import { deferred } from './deferred';
import { linking, type StackRoutes, type TabRoutes } from './routes';
import { TabPill } from './tab-pill';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const MapScreen = deferred('map', 'MapScreen');
const ArtistsScreen = deferred('screens', 'ArtistsScreen');
const ArtistScreen = deferred('screens', 'ArtistScreen');
const ProfileScreen = deferred('screens', 'ProfileScreen');
const SearchScreen = deferred('screens', 'SearchScreen');
const MyNightsScreen = deferred('screens', 'MyNightsScreen');
const EditorScreen = deferred('screens', 'EditorScreen');
const ModerationScreen = deferred('screens', 'ModerationScreen');
const InviteScreen = deferred('screens', 'InviteScreen');

function Tabs() {
  const wide = useWide();
  usePushes();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabPill {...props} wide={wide} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Artists" component={ArtistsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

/** `link` is the last one that a phone received, perhaps before sign-in. The web reads its address bar. */
export function MainNavigator({ link }: { link: string | null }) {
  const { page } = usePalette();
  useLocating();
  // Held here, outside any screen, so that the badges and names stay current and the device has a copy.
  useKeptFresh(friendsApi.useFriendsQuery());
  useKeptFresh(accountApi.useAlertsInfiniteQuery());
  const moderates = useAppSelector((state) => selectMe(state)?.role === 'moderator');
  useKeptFresh(queueApi.useQueueInfiniteQuery(moderates ? undefined : skipToken));
  catalogApi.useUniversitiesQuery();
  useBackgroundWork();

  return (
    <NavigationContainer
      linking={{ ...linking, getInitialURL: () => link }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      onStateChange={takeNewRelease}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Night" component={NightScreen} />
        <Stack.Screen name="Artist" component={ArtistScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="MyNights" component={MyNightsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
