import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useJoinGroupMutation, type GroupDetail } from '../../api/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { useToast } from '../common/ToastProvider';

const MAX_ANSWER_LENGTH = 500;

interface JoinGroupButtonProps {
  group: GroupDetail;
}

/** Joins an open group at once, or opens the request sheet. Closing the sheet keeps the answer. */
export function JoinGroupButton({ group }: JoinGroupButtonProps) {
  const [joinGroup, { isLoading, error }] = useJoinGroupMutation();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [answer, setAnswer] = useState('');

  async function handleJoin(): Promise<void> {
    const result = await joinGroup({
      groupId: group.id,
      membershipInput: { answer },
    });
    if (result.data) {
      setIsSheetVisible(false);
      // group.requiresApproval can be out of date.
      showToast(
        result.data.isPending ? 'Request sent' : `Welcome to ${group.name}`,
      );
    } else if (!isSheetVisible) {
      showToast(getErrorMessage(result.error), 'error');
    }
  }

  if (!group.requiresApproval) {
    return (
      <Button label="Join group" isBusy={isLoading} onPress={handleJoin} />
    );
  }
  return (
    <>
      <Button label="Ask to join" onPress={() => setIsSheetVisible(true)} />
      <Sheet
        title="Ask to join"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            {error && <Notice tone="error" message={getErrorMessage(error)} />}
            <Button
              label="Send request"
              isBusy={isLoading}
              onPress={handleJoin}
            />
          </>
        }
      >
        <AppText>
          {group.joinQuestion ||
            `The admins of ${group.name} approve each new member.`}
        </AppText>
        <TextField
          label={group.joinQuestion ? 'Your answer' : 'Say hello (optional)'}
          hint="The admins see this with your name, level and town."
          multiline
          maxLength={MAX_ANSWER_LENGTH}
          value={answer}
          onChangeText={setAnswer}
        />
      </Sheet>
    </>
  );
}
