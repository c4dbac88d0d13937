import { getErrorMessage } from '../../api/errors';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { useRouteForm, type RouteFormValues } from './routeForm';
import { RouteFormFields } from './RouteFormFields';

interface RouteFormSheetProps {
  title: string;
  isVisible: boolean;
  initialValues: RouteFormValues;
  /** The error of the last failed request. */
  error: unknown;
  onSubmit: (values: RouteFormValues) => Promise<void>;
  onClose: () => void;
}

/** The name, activity and visibility of a route. Its values persist while it is hidden. */
export function RouteFormSheet({
  initialValues,
  error,
  onSubmit,
  ...sheetProps
}: RouteFormSheetProps) {
  const { control, handleSubmit, formState } = useRouteForm(initialValues);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error !== undefined && (
            <Notice tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            label="Save"
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(onSubmit)}
          />
        </>
      }
    >
      <RouteFormFields control={control} />
    </Sheet>
  );
}
