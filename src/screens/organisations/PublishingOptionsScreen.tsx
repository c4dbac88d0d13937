import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ManagedOrganisationView } from '../../components/organisations/ManagedOrganisationView';
import { PublishBar } from '../../components/organisations/PublishBar';
import { SubscriptionOption } from '../../components/organisations/SubscriptionOption';
import { VerificationOption } from '../../components/organisations/VerificationOption';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

export function PublishingOptionsScreen({
  route,
}: ScreenProps<'PublishingOptions'>) {
  const { organisationId } = route.params;
  return (
    <Screen>
      <ScreenHeader />
      <ManagedOrganisationView organisationId={organisationId}>
        {(organisation, management) => (
          <>
            <ScrollContent>
              <View style={layout.stack}>
                <AppText variant="detailTitle" role="heading">
                  {management.canPublish
                    ? 'Ready to publish'
                    : 'Two ways to publish'}
                </AppText>
                <AppText color="onSurfaceVariant">
                  {management.canPublish
                    ? `${organisation.name} can publish races and events.`
                    : `${organisation.name} needs one of these to publish races and events.`}
                </AppText>
              </View>
              <SubscriptionOption
                organisationId={organisationId}
                management={management}
              />
              {/* An active plan can prevent the change of kind that verification needs. */}
              {(organisation.kind === 'association' ||
                management.subscriptionStatus !== 'active') && (
                <VerificationOption
                  organisation={organisation}
                  verification={management.verification}
                />
              )}
            </ScrollContent>
            {management.canPublish && (
              <PublishBar organisationId={organisationId} />
            )}
          </>
        )}
      </ManagedOrganisationView>
    </Screen>
  );
}
