import { useState } from 'react';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { TextButton } from '../common/TextButton';

interface ResendCodeButtonProps {
  requestCode: () => { unwrap(): Promise<unknown> };
}

export function ResendCodeButton({ requestCode }: ResendCodeButtonProps) {
  const awaitWithFeedback = useRequestFeedback();
  const [isSending, setIsSending] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSending(true);
    await awaitWithFeedback(requestCode(), 'A new code is on its way');
    setIsSending(false);
  }

  return (
    <TextButton
      label="Send a new code"
      isDisabled={isSending}
      onPress={handlePress}
    />
  );
}
