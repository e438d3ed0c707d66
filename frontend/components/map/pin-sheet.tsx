import BottomSheet, { BottomSheetFlatList, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { Pin } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Heading } from '@/components/ui/text';
import { GUTTER, layout, RADII, themedStyles } from '@/styles/theme';
import { PinSummary } from './pin-summary';

// The library's own background and handle announce themselves as sliders, in English only.
function Backing({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().backing]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

export function PinSheet({ pins, onClose }: { pins: Pin[]; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('map.nightsHere', { count: pins.length });
  return (
    <BottomSheet
      snapPoints={[pins.length > 1 ? 340 : 250, '90%']}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Backing}
      handleComponent={Handle}
    >
      <View style={[layout.column, layout.row, styles.header]}>
        <Heading style={layout.fill}>{title}</Heading>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <BottomSheetFlatList
        data={pins}
        renderItem={({ item }: { item: Pin }) => <PinSummary pin={item} />}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  backing: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: palette.hint,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6 },
  list: { width: '100%', maxWidth: 800, alignSelf: 'center', paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 8 },
}));
