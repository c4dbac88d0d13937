import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import {
  useRequestVerificationMutation,
  type OrganisationReference,
} from '../../api/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';

const MAX_NUMBER_LENGTH = 40;

const verificationSchema = z.object({
  registrationNumber: z
    .string()
    .trim()
    .min(3, 'Enter the full registration number.'),
});

interface VerificationSheetProps {
  organisation: OrganisationReference;
  initialNumber: string;
  onClose: () => void;
}

export function VerificationSheet({
  organisation,
  initialNumber,
  onClose,
}: VerificationSheetProps) {
  const showToast = useToast();
  const [requestVerification, { isLoading, error }] =
    useRequestVerificationMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { registrationNumber: initialNumber },
  });

  const submitRequest = handleSubmit(async verificationInput => {
    const result = await requestVerification({
      organisationId: organisation.id,
      verificationInput,
    });
    if (!result.error) {
      onClose();
      showToast('Request sent');
    }
  });

  return (
    <Sheet
      isVisible
      title="Ask for verification"
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label="Send request"
            isBusy={isLoading}
            onPress={submitRequest}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        A moderator checks that {organisation.name} is registered under this
        number. Only managers and moderators see it.
      </AppText>
      <FormTextField
        control={control}
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
      />
    </Sheet>
  );
}
