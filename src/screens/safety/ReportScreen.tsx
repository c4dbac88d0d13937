import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  useCreateReportMutation,
  type ReportReason,
} from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { RadioOption } from '../../components/common/RadioOption';
import { useToast } from '../../components/common/ToastProvider';
import { REPORT_REASONS, REPORT_TARGETS } from '../../config/reports';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

const REASONS = Object.keys(REPORT_REASONS) as ReportReason[];
const MAX_DETAILS_LENGTH = 500;

const reportSchema = z
  .object({
    reason: z.enum(REASONS, 'Choose a reason.'),
    details: z.string().trim(),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    error: 'Tell us what’s wrong.',
  });

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const showToast = useToast();
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const markSaved = useDiscardGuard(formState.dirtyFields.details === true);

  const submitForm = handleSubmit(async values => {
    const result = await createReport({
      reportInput: { ...route.params, ...values },
    });
    if (!result.error) {
      showToast('Thank you. A moderator will take a look.');
      markSaved();
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      isModal
      title={`Report ${REPORT_TARGETS[route.params.targetType].noun}`}
      submitLabel="Send report"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      error={fieldState.error?.message ?? error}
    >
      <AppText color="onSurfaceVariant">
        What’s wrong? Only moderators see your report. If someone is in danger,
        call the emergency services first.
      </AppText>
      <View role="radiogroup" aria-label="Reason" style={layout.stack}>
        {REASONS.map(reason => (
          <RadioOption
            key={reason}
            {...REPORT_REASONS[reason]}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="details"
        label={field.value === 'other' ? 'Details' : 'Details (optional)'}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
    </FormScreen>
  );
}
