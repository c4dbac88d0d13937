import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type {
  OrganisationDetail,
  VerificationState,
} from '../../api/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OptionCard } from './OptionCard';
import { VerificationSheet } from './VerificationSheet';

interface VerificationOptionProps {
  organisation: OrganisationDetail;
  verification: VerificationState | null;
}

function VerificationAction({
  organisation,
  verification,
}: VerificationOptionProps) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const organisationId = organisation.id;

  if (organisation.isVerified) {
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        message="Your association is verified."
      />
    );
  }
  if (organisation.kind !== 'association') {
    return (
      <>
        <AppText variant="secondary">
          Are you a registered association? Change your kind to Association,
          then ask for verification here.
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label="Change kind"
          onPress={() =>
            navigation.navigate('EditOrganisation', { organisationId })
          }
        />
      </>
    );
  }
  const isPending = verification?.status === 'pending';
  return (
    <>
      {isPending && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={`A moderator is checking ${verification.registrationNumber}. We’ll tell you when it’s decided.`}
        />
      )}
      {verification?.status === 'rejected' && (
        <Notice
          tone="error"
          message={`Your request was declined. ${verification.reason ?? 'Check the number and ask again.'}`}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={isPending ? 'Correct the number' : 'Ask for verification'}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <VerificationSheet
          organisation={organisation}
          initialNumber={verification?.registrationNumber ?? ''}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

export function VerificationOption(props: VerificationOptionProps) {
  return (
    <OptionCard
      icon="check-decagram-outline"
      title="Verified association"
      subtitle="Free for registered associations"
      benefits={[
        'Publish races and events',
        'A Verified badge on your profile',
      ]}
    >
      <VerificationAction {...props} />
    </OptionCard>
  );
}
