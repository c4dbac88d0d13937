import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  useRequestCodeMutation,
  useResetPasswordMutation,
} from '../../api/generated';
import { CodeField } from '../../components/accounts/CodeField';
import { NewPasswordField } from '../../components/accounts/CredentialFields';
import {
  codeSchema,
  newPasswordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton';
import { FormScreen } from '../../components/common/FormScreen';
import { useToast } from '../../components/common/ToastProvider';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';

const formSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requestCode] = useRequestCodeMutation();
  const [resetPassword, { error, isLoading }] = useResetPasswordMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submitForm = handleSubmit(async values => {
    const { data: grant } = await resetPassword({
      passwordResetInput: { email, ...values },
    });
    if (grant) {
      showToast('Password saved');
      dispatch(sessionStarted(grant));
    }
  });

  return (
    <FormScreen
      submitLabel="Save and sign in"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        icon="email-open-outline"
        title="Check your inbox"
        message={`If ${email} has an account, a code is on its way. A new password signs out your other devices.`}
      />
      <CodeField
        control={control}
        name="code"
        onComplete={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => submitForm()}
      />
      <ResendCodeButton
        requestCode={() =>
          requestCode({
            codeRequestInput: { email, purpose: 'reset_password' },
          })
        }
      />
    </FormScreen>
  );
}
