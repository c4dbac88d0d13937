import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRequestCodeMutation } from '../../api/generated';
import { EmailField } from '../../components/accounts/CredentialFields';
import { emailSchema } from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { FormScreen } from '../../components/common/FormScreen';
import type { ScreenProps } from '../../navigation/types';

const PURPOSES = {
  sign_in: {
    icon: 'email-fast-outline',
    title: 'Sign in with a code',
    message: 'We’ll e-mail you six digits to use instead of a password.',
    nextScreen: 'CodeSignIn',
  },
  reset_password: {
    icon: 'lock-reset',
    title: 'Reset your password',
    message: 'We’ll e-mail you a code, and you can choose a new password.',
    nextScreen: 'ResetPassword',
  },
} as const;

const formSchema = z.object({ email: emailSchema });

export function RequestCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestCode'>) {
  const { purpose } = route.params;
  const { nextScreen, ...introduction } = PURPOSES[purpose];
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    const result = await requestCode({ codeRequestInput: { email, purpose } });
    if (!result.error) {
      navigation.navigate(nextScreen, { email });
    }
  });

  return (
    <FormScreen
      submitLabel="Send code"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction {...introduction} />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
