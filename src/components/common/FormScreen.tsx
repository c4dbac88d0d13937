import type { PropsWithChildren } from 'react';
import { getErrorMessage } from '../../api/errors';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps extends PropsWithChildren {
  title?: string;
  isModal?: boolean;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  isSubmitDisabled?: boolean;
  /** A failed request's error, or text for the user. It shows above the button. */
  error?: unknown;
}

export function FormScreen({
  title,
  isModal,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  error,
  children,
}: FormScreenProps) {
  return (
    <Screen>
      <ScreenHeader title={title} isModal={isModal} />
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        {error ? (
          <Notice
            tone="error"
            message={typeof error === 'string' ? error : getErrorMessage(error)}
          />
        ) : null}
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
        />
      </BottomBar>
    </Screen>
  );
}
