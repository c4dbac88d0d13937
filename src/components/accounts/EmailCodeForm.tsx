import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  useConfirmEmailMutation,
  useRequestEmailCodeMutation,
  type EmailCodeRequestInput,
} from '../../api/generated';
import { FormScreen } from '../common/FormScreen';
import { TextButton } from '../common/TextButton';
import { useToast } from '../common/ToastProvider';
import { CodeField } from './CodeField';
import { codeSchema } from './credentialSchemas';
import { Introduction } from './Introduction';
import { ResendCodeButton } from './ResendCodeButton';

const formSchema = z.object({ code: codeSchema });

interface EmailCodeFormProps {
  sentRequest: EmailCodeRequestInput;
  onChangeAddress: () => void;
}

export function EmailCodeForm({
  sentRequest,
  onChangeAddress,
}: EmailCodeFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [confirmEmail, { error, isLoading }] = useConfirmEmailMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(async ({ code }) => {
    const result = await confirmEmail({
      codeInput: { email: sentRequest.email, code },
    });
    if (!result.error) {
      showToast('E-mail confirmed');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      submitLabel="Confirm e-mail"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={error}
    >
      <Introduction
        icon="email-open-outline"
        title="Check your inbox"
        message={`We’ve sent a code to ${sentRequest.email}.`}
      />
      <CodeField control={control} name="code" onComplete={submitForm} />
      <View>
        <ResendCodeButton
          requestCode={() =>
            requestEmailCode({ emailCodeRequestInput: sentRequest })
          }
        />
        <TextButton label="Use another address" onPress={onChangeAddress} />
      </View>
    </FormScreen>
  );
}
