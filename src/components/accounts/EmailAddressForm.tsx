import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  useRequestEmailCodeMutation,
  type EmailCodeRequestInput,
  type OwnAccount,
} from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { FormScreen } from '../common/FormScreen';
import { CurrentPasswordField, EmailField } from './CredentialFields';
import { buildCurrentPasswordSchema, emailSchema } from './credentialSchemas';
import { Introduction } from './Introduction';

interface EmailAddressFormProps {
  account: OwnAccount;
  onCodeSent: (request: EmailCodeRequestInput) => void;
}

export function EmailAddressForm({
  account,
  onCodeSent,
}: EmailAddressFormProps) {
  const isChange = account.isEmailConfirmed;
  const isPasswordRequired = isChange && account.hasPassword;
  const [requestEmailCode, { error, isLoading }] =
    useRequestEmailCodeMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({
        email: emailSchema,
        password: buildCurrentPasswordSchema(isPasswordRequired),
      }),
    ),
    // account can be a cached copy, which its refresh replaces.
    values: { email: isChange ? '' : account.email, password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async emailCodeRequestInput => {
    const result = await requestEmailCode({ emailCodeRequestInput });
    if (!result.error) {
      onCodeSent(emailCodeRequestInput);
    }
  });

  return (
    <FormScreen
      submitLabel="Send code"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        icon="email-outline"
        title={isChange ? 'Change e-mail' : 'Is this your e-mail?'}
        message={
          isChange
            ? `You use ${account.email} today. We’ll send a code to the new address.`
            : 'Correct it if there’s a typo. We’ll send a code to check that it reaches you.'
        }
      />
      <EmailField
        control={control}
        name="email"
        label={isChange ? 'New e-mail' : 'E-mail'}
        returnKeyType={isPasswordRequired ? 'next' : 'send'}
        onSubmitEditing={() =>
          isPasswordRequired ? setFocus('password') : submitForm()
        }
      />
      {isPasswordRequired && (
        <CurrentPasswordField
          control={control}
          name="password"
          label="Password"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </FormScreen>
  );
}
