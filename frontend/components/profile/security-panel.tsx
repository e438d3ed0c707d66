import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldError, TextField } from '@/components/ui/fields';
import { Panel, Row } from '@/components/ui/rows';
import { Words } from '@/components/ui/text';
import { useAppDispatch } from '@/hooks/use-store';
import { accountApi } from '@/services/api/account';
import { asRefusal, faultText, refusalText } from '@/services/refusals';
import { toastShown } from '@/store/notices';
import { layout } from '@/styles/theme';

interface PasswordFieldProps {
  name: 'password' | 'newPassword';
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  error: unknown;
}

function PasswordField({ name, error, ...input }: PasswordFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoComplete={name === 'password' ? 'current-password' : 'new-password'}
      label={t(`security.${name}`)}
      hint={name === 'newPassword' ? t('security.newPasswordHint') : undefined}
      error={faultText(error, name)}
      {...input}
    />
  );
}

function FormError({ error }: { error: unknown }) {
  return <FieldError error={error && !asRefusal(error).fields ? refusalText(error) : undefined} />;
}

function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [change, { isLoading, error }] = accountApi.useChangePasswordMutation();

  async function save() {
    if (isLoading || (await change({ body: { password, newPassword } })).error) return;
    dispatch(toastShown(t('security.passwordChanged')));
    onClose();
  }
  return (
    <Dialog title={t('security.changePassword')} onClose={onClose}>
      <PasswordField name="password" value={password} onChangeText={setPassword} error={error} />
      <PasswordField
        name="newPassword"
        value={newPassword}
        onChangeText={setNewPassword}
        onSubmitEditing={save}
        error={error}
      />
      <FormError error={error} />
      <Button title={t('common.save')} busy={isLoading} onPress={save} />
    </Dialog>
  );
}

function RecoveryCodeDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [renew, { data, isLoading, error }] = accountApi.useRenewRecoveryCodeMutation();
  const ask = () => isLoading || renew({ body: { password } });

  if (data) {
    return (
      <Dialog title={t('security.saveCode')}>
        <Words>{t('security.saveCodeWhy')}</Words>
        <Words selectable testID="recovery-code" size="heading" style={layout.centred}>
          {data.recoveryCode}
        </Words>
        <Button title={t('security.codeSaved')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    // It stays open while the answer is awaited, since the old code may already be gone.
    <Dialog title={t('security.newCode')} onClose={isLoading ? undefined : onClose}>
      <Words>{t('security.newCodeWhy')}</Words>
      <PasswordField name="password" value={password} onChangeText={setPassword} onSubmitEditing={ask} error={error} />
      {asRefusal(error).code === 'offline' ? (
        <FieldError error={t('security.codeUnanswered')} />
      ) : (
        <FormError error={error} />
      )}
      <Button title={t('security.getCode')} busy={isLoading} onPress={ask} />
    </Dialog>
  );
}

export function SecurityPanel() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'password' | 'code'>();
  const close = () => setOpen(undefined);
  return (
    <Panel title={t('security.title')}>
      <View>
        <Row icon="key-outline" title={t('security.changePassword')} onPress={() => setOpen('password')} />
        <Row icon="refresh" title={t('security.newCode')} onPress={() => setOpen('code')} />
      </View>
      {open === 'password' && <PasswordDialog onClose={close} />}
      {open === 'code' && <RecoveryCodeDialog onClose={close} />}
    </Panel>
  );
}
