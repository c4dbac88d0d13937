import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { SubscriptionOverview } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { Surface } from '../common/Surface';
import { PaywallIntro } from './PaywallIntro';

interface UnavailablePaywallProps {
  overview: SubscriptionOverview;
  isForOrganisation: boolean;
}

/** The paywall of a build without billing. It shows what is free instead of the plans. */
export function UnavailablePaywall({
  overview,
  isForOrganisation,
}: UnavailablePaywallProps) {
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <PaywallIntro
          overview={overview}
          isForOrganisation={isForOrganisation}
        />
        <Surface style={layout.stack}>
          <View>
            <AppText variant="itemTitle" role="heading">
              Subscriptions aren’t available yet
            </AppText>
            <AppText variant="secondary">
              In the meantime, all of this is free.
            </AppText>
          </View>
          {isForOrganisation ? (
            <FreeOrganisationFeatures />
          ) : (
            <FreeRunnerFeatures />
          )}
        </Surface>
      </ScrollContent>
      <BottomBar>
        <Button label="Go back" onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
}

function FreeRunnerFeatures() {
  return (
    <View>
      <ListRow
        icon="pencil-outline"
        title="Your own routes"
        subtitle="Draw or import as many as you like"
      />
      <ListRow
        icon="lock-open-variant-outline"
        title="Routes you’ve opened"
        subtitle="They stay open"
      />
      <ListRow
        icon="account-group-outline"
        title="Runs and groups"
        subtitle="Join them or start your own"
      />
    </View>
  );
}

function FreeOrganisationFeatures() {
  return (
    <View>
      <ListRow
        icon="compass-outline"
        title="Your profile in Discover"
        subtitle="Runners can find and follow you"
      />
      <ListRow
        icon="account-group-outline"
        title="Group runs"
        subtitle="Plan them as a runner or a group"
      />
      <ListRow
        icon="shield-check-outline"
        title="Races, for associations"
        subtitle="Once yours is verified"
      />
    </View>
  );
}
