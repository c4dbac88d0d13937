import type { OwnAccount } from '../../api/generated';
import { radii, sizes } from '../../styles/tokens';
import { QueryView, type DetailQuery } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

function AccountFormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={52} height={52} radius={radii.input} />
      <SkeletonBlock width="65%" height={28} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={sizes.input} radius={radii.input} />
      <SkeletonBlock height={sizes.input} radius={radii.input} />
    </Skeleton>
  );
}

interface AccountFormPlaceholderProps {
  query: DetailQuery<OwnAccount>;
}

/** The loading and error states of a form whose fields depend on the account. */
export function AccountFormPlaceholder({ query }: AccountFormPlaceholderProps) {
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} skeleton={<AccountFormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
