import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import {
  useGetOwnProfileQuery,
  useSaveOwnProfileMutation,
  type OwnProfile,
} from '../../api/generated';
import { FormLoader } from '../../components/common/FormLoader';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { PhotoField } from '../../components/media/PhotoField';
import { useToast } from '../../components/common/ToastProvider';
import {
  IdentityFields,
  RunningFields,
} from '../../components/users/ProfileFields';
import {
  MAX_BIO_LENGTH,
  profileFormSchema,
} from '../../components/users/profileForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';

const TITLE = 'Edit profile';

export function EditProfileScreen() {
  const query = useGetOwnProfileQuery();
  return (
    <FormLoader
      title={TITLE}
      query={query}
      renderForm={profile => <ProfileForm profile={profile} />}
    />
  );
}

interface ProfileFormProps {
  profile: OwnProfile;
}

function ProfileForm({ profile }: ProfileFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveProfile, { error, isLoading }] = useSaveOwnProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: profile,
  });
  const uploads = usePhotoUploads(profile.photo ? [profile.photo] : []);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isChanged);

  const submitForm = handleSubmit(async fields => {
    const profileInput = { ...fields, photoId: uploads.photoIds[0] ?? null };
    if ((await saveProfile({ profileInput })).data) {
      markSaved();
      showToast('Profile saved');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      isModal
      title={TITLE}
      submitLabel="Save profile"
      onSubmit={submitForm}
      isSubmitting={isLoading}
      isSubmitDisabled={!uploads.isComplete}
      error={error}
    >
      <PhotoField label="Photo" shape="round" uploads={uploads} />
      <IdentityFields control={control} />
      <FormTextField
        multiline
        control={control}
        name="bio"
        label="About you"
        maxLength={MAX_BIO_LENGTH}
      />
      <RunningFields control={control} />
    </FormScreen>
  );
}
