import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorCode } from '../../api/errors';
import { useSignUpMutation } from '../../api/generated';
import {
  EmailField,
  NewPasswordField,
} from '../../components/accounts/CredentialFields';
import {
  emailSchema,
  newPasswordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const dispatch = useAppDispatch();
  const [signUp, { error, isLoading }] = useSignUpMutation();
  const { control, handleSubmit, setFocus, getValues } = useForm({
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
        icon="run"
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
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => submitForm()}
      />
      {getErrorCode(error) === 'email_taken' && (
        <Button
          variant="secondary"
          icon="login"
          label="Sign in instead"
          onPress={() =>
            navigation.replace('SignIn', { email: getValues('email') })
          }
        />
      )}
    </FormScreen>
  );
}
