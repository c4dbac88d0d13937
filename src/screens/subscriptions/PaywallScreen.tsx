import { View } from 'react-native';
import { useGetLibraryQuotaQuery } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { QuotaSegments } from '../../components/routes/QuotaSegments';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const query = useGetLibraryQuotaQuery();
  return (
    <Screen>
      <ScreenHeader isModal />
      <QueryView query={query}>
        {quota => (
          <>
            <ScrollContent>
              <View style={layout.stack}>
                <AppText variant="screenTitle" role="heading">
                  Keep exploring
                </AppText>
                <AppText color="onSurfaceVariant">
                  {`You’ve opened ${quota.usedCount}/${quota.freeCount} free library routes.`}
                </AppText>
                <QuotaSegments quota={quota} />
              </View>
              <View>
                <ListRow
                  icon="map-outline"
                  title="Every route in the library"
                  subtitle="With map, elevation and GPX download"
                />
                <ListRow
                  icon="eye-off-outline"
                  title="No ads"
                  subtitle="Anywhere in the app"
                />
              </View>
              <Notice
                tone="neutral"
                message="Subscriptions aren’t available yet. Your own routes and the ones you’ve opened stay free."
              />
            </ScrollContent>
            <BottomBar>
              <Button label="Back to routes" onPress={navigation.goBack} />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
