import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorCode } from '../../api/errors';
import {
  useRequestCodeMutation,
  useSignInWithCodeMutation,
} from '../../api/generated';
import { CodeField } from '../../components/accounts/CodeField';
import { CurrentPasswordField } from '../../components/accounts/CredentialFields';
import {
  buildCurrentPasswordSchema,
  codeSchema,
} from '../../components/accounts/credentialSchemas';
import { Introduction } from '../../components/accounts/Introduction';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton';
import { FormScreen } from '../../components/common/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const [requestCode] = useRequestCodeMutation();
  const [signInWithCode, { error, isLoading }] = useSignInWithCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        code: codeSchema,
        password: buildCurrentPasswordSchema(isPasswordRequired),
      }),
    ),
    defaultValues: { code: '', password: '' },
  });

  const submitForm = handleSubmit(async values => {
    const result = await signInWithCode({
      codeSignInInput: { email, ...values },
    });
    if (result.data) {
      dispatch(sessionStarted(result.data));
    } else if (getErrorCode(result.error) === 'password_required') {
      setIsPasswordRequired(true);
    }
  });

  return (
    <FormScreen
      submitLabel="Sign in"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={getErrorCode(error) === 'password_required' ? undefined : error}
    >
      <Introduction
        icon="email-open-outline"
        title="Check your inbox"
        message={`If ${email} has an account, a code is on its way.`}
      />
      <CodeField control={control} name="code" onComplete={submitForm} />
      {isPasswordRequired && (
        <CurrentPasswordField
          control={control}
          name="password"
          label="Password"
          hint="This e-mail isn’t confirmed yet, so we need your password this once."
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      )}
      <ResendCodeButton
        requestCode={() =>
          requestCode({ codeRequestInput: { email, purpose: 'sign_in' } })
        }
      />
    </FormScreen>
  );
}
