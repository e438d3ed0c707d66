import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Reloads when the person comes back to a screen, but not when they first arrive. */
export function useRefetchOnFocus(refetch: () => unknown) {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refetch);
  useEffect(() => {
    let left = false;
    const stops = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && onReturn()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
