import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refusalText } from '@/services/refusals';
import { GUTTER, layout, RADII, themedStyles } from '@/styles/theme';
import { Button, IconButton } from './button';
import { FieldError } from './fields';
import { Heading, Words } from './text';
import { Toast } from './toast';

interface DialogProps {
  title: string;
  /** Without it, the dialog stays until a choice is made. */
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView behavior={Platform.OS === 'web' ? undefined : 'padding'} style={styles.scrim}>
        <View style={[styles.card, { marginTop: top + GUTTER, marginBottom: bottom + GUTTER }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
            <View style={layout.row}>
              <Heading style={layout.fill}>{title}</Heading>
              {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

interface ConfirmationProps {
  title: string;
  text: string;
  action: string;
  /** In place of "Cancel", where that could be read as the action. */
  dismissal?: string;
  harmless?: boolean;
  /** The request that confirming starts. */
  request?: { isLoading: boolean; error?: unknown };
  onConfirm: () => unknown;
  onClose: () => void;
}

export function Confirmation({
  title,
  text,
  action,
  dismissal,
  harmless,
  request,
  onConfirm,
  onClose,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Words>{text}</Words>
      <FieldError error={request?.error ? refusalText(request.error) : undefined} />
      <View style={layout.row}>
        <Button title={dismissal ?? t('common.cancel')} look="outlined" onPress={onClose} style={layout.fill} />
        <Button
          title={action}
          look={harmless ? 'filled' : 'danger'}
          busy={request?.isLoading}
          onPress={() => onConfirm()}
          style={layout.fill}
        />
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: palette.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
