import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import {
  useSignInWithProviderMutation,
  type ProviderSignInInput,
} from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { CurrentPasswordField } from './CredentialFields';
import { passwordSchema } from './credentialSchemas';
import { PROVIDER_NAMES } from './providerNames';

const formSchema = z.object({ password: passwordSchema });

interface ProviderPasswordSheetProps {
  input: ProviderSignInInput;
  onClose: () => void;
}

/** Repeats a provider sign-in with the password of the unconfirmed account that has its e-mail. */
export function ProviderPasswordSheet({
  input,
  onClose,
}: ProviderPasswordSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [signInWithProvider, { error, isLoading }] =
    useSignInWithProviderMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(async ({ password }) => {
    const { data: grant } = await signInWithProvider({
      providerSignInInput: { ...input, password },
    });
    if (grant) {
      onClose();
      dispatch(sessionStarted(grant));
    }
  });

  function handleForgotPasswordPress(): void {
    onClose();
    navigation.navigate('RequestCode', {
      purpose: 'reset_password',
      email: '',
    });
  }

  return (
    <Sheet
      isVisible
      title="Is this your account?"
      onClose={onClose}
      footer={
        <Button
          label="Connect and sign in"
          isBusy={isLoading}
          onPress={submitForm}
        />
      }
    >
      <AppText color="onSurfaceVariant">
        This e-mail already has a Pacefolk account. Enter its password once to
        connect {PROVIDER_NAMES[input.provider]}.
      </AppText>
      <CurrentPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => submitForm()}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <TextButton
        label="Forgot your password?"
        onPress={handleForgotPasswordPress}
      />
    </Sheet>
  );
}
