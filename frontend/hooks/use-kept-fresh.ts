import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useOffline } from './use-store';

// With the ten seconds that an answer may take, nothing on screen is over a minute old.
const REFRESH_EVERY_MS = 45_000;

/** Reloads a query while its screen is in view, and when the person comes back to that screen. */
export function useKeptFresh(query: { refetch: () => unknown; isUninitialized?: boolean }) {
  const navigation = useContext(NavigationContext);
  const offline = useOffline();
  const reload = useEffectEvent(() => query.isUninitialized || query.refetch());
  // Coming back online, or to the app, reloads everything anyway.
  const onTick = useEffectEvent(
    () => !offline && AppState.currentState !== 'background' && navigation?.isFocused() !== false && reload(),
  );

  useEffect(() => {
    let left = false;
    const timer = setInterval(() => onTick(), REFRESH_EVERY_MS);
    const stops = [
      navigation?.addListener('blur', () => (left = true)),
      navigation?.addListener('focus', () => left && reload()),
    ];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop?.());
    };
  }, [navigation]);
}
