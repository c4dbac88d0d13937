import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useSignInMutation, type CodeRequestInput } from '../../api/generated';
import {
  CurrentPasswordField,
  EmailField,
} from '../../components/accounts/CredentialFields';
import {
  emailSchema,
  passwordSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { ProviderButtons } from '../../components/accounts/ProviderButtons';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsSessionExpired,
  sessionStarted,
} from '../../store/sessionSlice';
import { layout } from '../../styles/layout';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [signIn, { error, isLoading }] = useSignInMutation();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });

  const submitForm = handleSubmit(async signInInput => {
    const { data: grant } = await signIn({ signInInput });
    if (grant) {
      dispatch(sessionStarted(grant));
    }
  });

  function openCodeRequest(purpose: CodeRequestInput['purpose']): void {
    navigation.navigate('RequestCode', { purpose, email: getValues('email') });
  }

  return (
    <FormScreen
      submitLabel="Sign in"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        icon="hand-wave-outline"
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
      <CurrentPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => submitForm()}
      />
      <TextButton
        label="Forgot your password?"
        onPress={() => openCodeRequest('reset_password')}
      />
      <View style={layout.stack}>
        <Button
          variant="secondary"
          icon="email-fast-outline"
          label="Use a code instead"
          onPress={() => openCodeRequest('sign_in')}
        />
        <ProviderButtons />
      </View>
    </FormScreen>
  );
}
