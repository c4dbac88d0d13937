import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import {
  useDecideVerificationMutation,
  type VerificationReview,
} from '../../api/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';

const MAX_REASON_LENGTH = 300;

const APPROVAL = {
  title: 'Verify this association?',
  effect: 'can then publish its races free of charge.',
  fieldLabel: 'Note to its managers (optional)',
  submitLabel: 'Verify association',
  successMessage: 'Association verified',
  schema: z.object({ reason: z.string().trim() }),
};

const REJECTION: typeof APPROVAL = {
  title: 'Reject this request?',
  effect: 'gets your reason, and can ask again.',
  fieldLabel: 'Reason',
  submitLabel: 'Reject request',
  successMessage: 'Request rejected',
  schema: z.object({
    reason: z.string().trim().min(1, 'Tell the managers what to correct.'),
  }),
};

interface VerificationDecisionSheetProps {
  request: VerificationReview;
  isApproved: boolean;
  onClose: () => void;
}

export function VerificationDecisionSheet({
  request,
  isApproved,
  onClose,
}: VerificationDecisionSheetProps) {
  const form = isApproved ? APPROVAL : REJECTION;
  const showToast = useToast();
  const [decideVerification, { error, isLoading }] =
    useDecideVerificationMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(form.schema),
    defaultValues: { reason: '' },
  });

  const submitForm = handleSubmit(async ({ reason }) => {
    const result = await decideVerification({
      requestId: request.id,
      verificationDecisionInput: { isApproved, reason },
    });
    if (!result.error) {
      onClose();
      showToast(form.successMessage);
    }
  });

  return (
    <Sheet
      isVisible
      title={form.title}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={form.submitLabel}
            variant={isApproved ? 'primary' : 'destructive'}
            isBusy={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {request.organisation.name} {form.effect}
      </AppText>
      <FormTextField
        control={control}
        name="reason"
        label={form.fieldLabel}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
