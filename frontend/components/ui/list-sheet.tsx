import BottomSheet, { BottomSheetFlatList, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useViewableRows } from '@/hooks/use-window-start';
import { GUTTER, layout, RADII, themedStyles } from '@/styles/theme';
import { IconButton } from './button';
import { Heading } from './text';

// The library's own background and handle announce themselves as sliders, in English only.
function Backing({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().backing]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface ListSheetProps {
  title: string;
  rows: { key: string }[];
  renderRow: (index: number) => ReactElement;
  /** As for a `LongList`. */
  onReach: (index: number) => void;
  onClose: () => void;
}

/** A list at the foot of its parent. It covers only its own height, since on Android its root takes every touch. */
export function ListSheet({ title, rows, renderRow, onReach, onClose }: ListSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={[styles.root, { height: rows.length > 1 ? '68%' : 290 }]}>
      <BottomSheet
        snapPoints={['100%']}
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
          data={rows}
          renderItem={({ index }: { index: number }) => renderRow(index)}
          onViewableItemsChanged={useViewableRows(onReach)}
          initialNumToRender={4}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%', overflow: 'hidden' },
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
