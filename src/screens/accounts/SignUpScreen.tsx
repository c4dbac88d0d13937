import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSignUpMutation } from '../../api/generated';
import {
  EmailField,
  PasswordField,
} from '../../components/accounts/CredentialFields';
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { FormScreen } from '../../components/common/FormScreen';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const dispatch = useAppDispatch();
  const [signUp, { error, isLoading }] = useSignUpMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async signUpInput => {
    const { data: grant } = await signUp({ signUpInput });
    if (grant) {
      dispatch(sessionStarted(grant));
    }
  });

  return (
    <FormScreen
      submitLabel="Create account"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        title="Join Pacefolk"
        message="Your next group run is a minute away."
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
