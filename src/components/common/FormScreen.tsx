import { useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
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
  /** If it validates asynchronously, it returns a promise, after which the first error is shown. */
  onSubmit: () => unknown;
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
  const [submitCount, setSubmitCount] = useState(0);

  async function handleSubmitPress(): Promise<void> {
    // KeyboardAvoidingView on the next screen would not notice a keyboard that is already open.
    Keyboard.dismiss();
    await onSubmit();
    setSubmitCount(count => count + 1);
  }

  return (
    <Screen>
      <ScreenHeader title={title} isModal={isModal} />
      <ScrollContent submitCount={submitCount}>{children}</ScrollContent>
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
          onPress={handleSubmitPress}
        />
      </BottomBar>
    </Screen>
  );
}
