import type { ComponentProps, ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { FormScreen } from '../common/FormScreen';
import { FormActivityField } from '../common/FormActivityFields';
import { FormTextField } from '../common/FormTextField';
import { RouteField } from '../routes/RouteField';
import { useRoutePrefill } from '../routes/useRoutePrefill';
import {
  applyRoute,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type RunFormValues,
} from './formValues';
import { MeetingPointField } from './MeetingPointField';
import { StartFields } from './StartFields';

interface PlanFormScreenProps extends ComponentProps<typeof FormScreen> {
  titlePlaceholder: string;
  /** A route to load into the form. */
  routeId: string | undefined;
  isEditing: boolean;
  leadingFields?: ReactNode;
  trailingFields?: ReactNode;
}

/** The fields that group runs, races and events share. children follow the meeting point. */
export function PlanFormScreen({
  titlePlaceholder,
  routeId,
  isEditing,
  leadingFields,
  trailingFields,
  isSubmitting,
  children,
  ...screenProps
}: PlanFormScreenProps) {
  const units = useUnitFormat();
  const { control, formState, getValues, reset } =
    useFormContext<RunFormValues>();
  const hasOwnActivity = isEditing || formState.dirtyFields.activity;
  const isRouteLoading = useRoutePrefill(routeId, route => {
    const values = getValues();
    const activity = hasOwnActivity ? values.activity : route.activity;
    reset(
      { ...applyRoute(values, route, units), activity },
      { keepDefaultValues: true },
    );
  });

  return (
    <FormScreen
      {...screenProps}
      isModal
      isSubmitting={isSubmitting || isRouteLoading}
    >
      {leadingFields}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={titlePlaceholder}
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="route"
        render={({ field }) => (
          <RouteField
            value={field.value?.snapshot ?? null}
            isLoading={isRouteLoading}
            onRemove={() => field.onChange(null)}
          />
        )}
      />
      <StartFields />
      <MeetingPointField />
      {children}
      <FormActivityField control={control} name="activity" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What to expect, and what to bring"
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      {trailingFields}
    </FormScreen>
  );
}
