import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSignInMutation } from '../../api/generated';
import {
  EmailField,
  PasswordField,
} from '../../components/accounts/CredentialFields';
import {
  emailSchema,
  passwordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(
    state => state.session.endReason === 'expired',
  );
  const [signIn, { error, isLoading }] = useSignInMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async signInInput => {
    const { data: grant } = await signIn({ signInInput });
    if (grant) {
      dispatch(sessionStarted(grant));
    }
  });

  return (
    <FormScreen
      submitLabel="Sign in"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        title="Welcome back"
        message="Sign in to see who’s running this week."
      />
      {isSessionExpired && (
        <Notice message="You’ve been signed out. Sign in again to continue." />
      )}
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
