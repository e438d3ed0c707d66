import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { toastHidden } from '@/store/notices';
import { GUTTER, RADII, themedStyles } from '@/styles/theme';
import { Words } from './text';

const SHOWN_MS = 4000;

// A dialog is a window of its own, over the app's. Each holds a Toast, and only the one mounted last shows.
const mounted: ((isTop: boolean) => void)[] = [];
const raiseLast = () => mounted.forEach((setIsTop, at) => setIsTop(at === mounted.length - 1));

function useIsTop(): boolean {
  const [isTop, setIsTop] = useState(false);
  useEffect(() => {
    mounted.push(setIsTop);
    raiseLast();
    return () => {
      mounted.splice(mounted.indexOf(setIsTop), 1);
      raiseLast();
    };
  }, []);
  return isTop;
}

export function Toast() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isTop = useIsTop();
  const toast = useAppSelector((state) => (isTop ? state.notices.toast : undefined));
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View style={[styles.place, { top: top + 64 }]}>
      <View role="alert" style={styles.pill}>
        <Words size="label" tone="onAction">
          {toast.text}
        </Words>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  pill: { paddingHorizontal: 18, paddingVertical: 12, borderRadius: RADII.sheet, backgroundColor: palette.action },
}));
