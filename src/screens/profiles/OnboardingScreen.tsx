import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useSaveOwnProfileMutation } from '../../api/generated';
import { Introduction } from '../../components/accounts/Introduction';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { ProgressSegments } from '../../components/common/ProgressSegments';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PhotoField } from '../../components/media/PhotoField';
import {
  IdentityFields,
  RunningFields,
} from '../../components/users/ProfileFields';
import { profileFormSchema } from '../../components/users/profileForm';
import { useAndroidBackPress } from '../../hooks/useAndroidBackPress';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/locationThunks';
import { onboardingCompleted } from '../../store/sessionSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

const STEPS = ['identity', 'running', 'location'] as const;

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();
  const { confirm } = useDialogs();
  const [stepIndex, setStepIndex] = useState(0);
  const [saveProfile, { error, isLoading }] = useSaveOwnProfileMutation();
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    mode: 'onChange',
    defaultValues: {
      displayName: '',
      bio: '',
      homeTown: null,
      activities: [],
      level: null,
      isDiscoverable: true,
    },
  });
  const uploads = usePhotoUploads();
  const step = STEPS[stepIndex];
  const hasInput = formState.isDirty || uploads.isChanged;
  const openPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBackPress(stepIndex > 0 ? openPreviousStep : undefined);

  async function handleSignOut(): Promise<void> {
    const isConfirmed =
      !hasInput ||
      (await confirm({
        title: 'Sign out?',
        message:
          'You keep your account, but what you’ve entered here may be lost.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (isConfirmed) {
      signOut();
    }
  }

  async function submitIdentity(): Promise<void> {
    if (await trigger(['displayName', 'homeTown'])) {
      setStepIndex(1);
    }
  }

  const submitProfile = handleSubmit(async fields => {
    const profileInput = { ...fields, photoId: uploads.photoIds[0] ?? null };
    if ((await saveProfile({ profileInput })).data) {
      setStepIndex(2);
    }
  });

  function completeWithLocation(): void {
    dispatch(requestPosition());
    dispatch(onboardingCompleted());
  }

  return (
    <Screen>
      <View style={[layout.row, styles.header]}>
        {stepIndex === 0 ? (
          <IconButton icon="close" label="Sign out" onPress={handleSignOut} />
        ) : (
          <IconButton
            icon="chevron-left"
            label="Back"
            onPress={openPreviousStep}
          />
        )}
        <View style={layout.fill}>
          <ProgressSegments
            label={`Step ${stepIndex + 1} of ${STEPS.length}`}
            filledCount={stepIndex + 1}
            totalCount={STEPS.length}
          />
        </View>
      </View>
      <ScrollContent key={step} submitCount={formState.submitCount}>
        {step === 'identity' && (
          <>
            <Introduction
              title="Say hello"
              message="This is how other runners will know you."
            />
            <PhotoField
              label="Photo (optional)"
              shape="round"
              uploads={uploads}
            />
            <IdentityFields control={control} />
          </>
        )}
        {step === 'running' && (
          <>
            <Introduction
              title="How do you run?"
              message="It helps you find company at your pace."
            />
            <RunningFields control={control} />
          </>
        )}
        {step === 'location' && (
          <EmptyView
            icon="map-marker-radius-outline"
            title="Find runs around you"
            message="With your location, Pacefolk shows what’s close wherever you are. It’s never saved or shown to anyone. Without it, you search by town."
          />
        )}
      </ScrollContent>
      <BottomBar>
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {step === 'location' ? (
          <>
            <Button label="Use my location" onPress={completeWithLocation} />
            <Button
              label="Not now"
              variant="secondary"
              onPress={() => dispatch(onboardingCompleted())}
            />
          </>
        ) : (
          <Button
            label="Continue"
            isBusy={isLoading}
            isDisabled={!uploads.isComplete}
            onPress={step === 'identity' ? submitIdentity : submitProfile}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.xl },
});
