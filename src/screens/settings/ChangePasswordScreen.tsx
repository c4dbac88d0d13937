import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  useChangePasswordMutation,
  useGetOwnAccountQuery,
} from '../../api/generated';
import {
  CurrentPasswordField,
  NewPasswordField,
} from '../../components/accounts/CredentialFields';
import {
  buildCurrentPasswordSchema,
  newPasswordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { FormScreen } from '../../components/common/FormScreen';
import { useToast } from '../../components/common/ToastProvider';
import { AccountFormPlaceholder } from '../../components/settings/AccountFormPlaceholder';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const showToast = useToast();
  const query = useGetOwnAccountQuery();
  const hasPassword = query.currentData?.hasPassword ?? true;
  const [changePassword, { error, isLoading }] = useChangePasswordMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: buildCurrentPasswordSchema(hasPassword),
        newPassword: newPasswordSchema,
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async passwordChangeInput => {
    const result = await changePassword({ passwordChangeInput });
    if (!result.error) {
      showToast('Password saved');
      markSaved();
      navigation.goBack();
    }
  });

  if (!query.currentData) {
    return <AccountFormPlaceholder query={query} />;
  }
  return (
    <FormScreen
      submitLabel="Save password"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        icon="lock-outline"
        title={hasPassword ? 'Change password' : 'Set a password'}
        message="You stay signed in here. Your other devices are signed out."
      />
      {hasPassword && (
        <CurrentPasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
