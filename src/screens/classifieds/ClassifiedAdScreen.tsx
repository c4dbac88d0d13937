import { useGetClassifiedAdQuery } from '../../api/generated';
import {
  ClassifiedAdActionBar,
  ClassifiedAdMenuButton,
} from '../../components/classifieds/ClassifiedAdActions';
import {
  ClassifiedAdOverview,
  ClassifiedAdSkeleton,
} from '../../components/classifieds/ClassifiedAdOverview';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

export function ClassifiedAdScreen({ route }: ScreenProps<'ClassifiedAd'>) {
  const query = useGetClassifiedAdQuery({ adId: route.params.classifiedAdId });
  const visibleAd = getVisibleData(query);
  return (
    <Screen>
      <ScreenHeader>
        {visibleAd && <ClassifiedAdMenuButton ad={visibleAd} />}
      </ScreenHeader>
      <QueryView
        query={query}
        notFoundTitle="This ad isn’t available"
        skeleton={<ClassifiedAdSkeleton />}
      >
        {ad => (
          <>
            <ClassifiedAdOverview ad={ad} />
            <ClassifiedAdActionBar ad={ad} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
