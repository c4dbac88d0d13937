import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerificationReview } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { WebLinkRow } from '../common/WebLinkRow';
import { OrganisationLogo } from '../organisations/OrganisationLogo';
import { DecisionRecord } from './DecisionRecord';
import { VerificationDecisionSheet } from './VerificationDecisionSheet';

interface VerificationListItemProps {
  request: VerificationReview;
}

export function VerificationListItem({ request }: VerificationListItemProps) {
  const { organisation } = request;
  const navigation = useNavigation();
  const isApproved = request.status === 'approved';
  return (
    <Surface style={styles.item}>
      <ListRow
        leading={<OrganisationLogo organisation={organisation} />}
        title={organisation.name}
        subtitle={joinDetails(
          organisation.townName,
          formatElapsedTime(request.createdAt),
        )}
        onPress={() =>
          navigation.navigate('Organisation', {
            organisationId: organisation.id,
          })
        }
      />
      {organisation.description !== '' && (
        <AppText numberOfLines={3}>{organisation.description}</AppText>
      )}
      <Detail label="Registration number" value={request.registrationNumber} />
      {organisation.websiteUrl && (
        <WebLinkRow
          icon="web"
          title="Website"
          actionLabel="Visit"
          url={organisation.websiteUrl}
        />
      )}
      <Detail label="Moderator’s note" value={request.reason} />
      {request.decidedAt ? (
        <DecisionRecord
          label={isApproved ? 'Verified' : 'Rejected'}
          tone={isApproved ? 'success' : 'error'}
          decidedBy={request.decidedBy}
          decidedAt={request.decidedAt}
        />
      ) : (
        <DecisionButtons key={request.id} request={request} />
      )}
    </Surface>
  );
}

function Detail({ label, value }: { label: string; value: string | null }) {
  return value ? (
    <Field label={label} style={styles.detail}>
      <AppText selectable>{value}</AppText>
    </Field>
  ) : null;
}

function DecisionButtons({ request }: VerificationListItemProps) {
  const [choice, setChoice] = useState<'approve' | 'reject' | null>(null);
  const { name } = request.organisation;
  return (
    <View style={layout.row}>
      <Button
        isCompact
        variant="secondary"
        label="Reject"
        accessibilityLabel={`Reject ${name}`}
        onPress={() => setChoice('reject')}
        style={layout.fill}
      />
      <Button
        isCompact
        label="Approve"
        accessibilityLabel={`Approve ${name}`}
        onPress={() => setChoice('approve')}
        style={layout.fill}
      />
      {choice && (
        <VerificationDecisionSheet
          request={request}
          isApproved={choice === 'approve'}
          onClose={() => setChoice(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  detail: { gap: 0 },
});
