import {
  generatedApi,
  useSetDiscoverabilityMutation,
} from '../../api/generated';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useAppDispatch } from '../../store/hooks';
import { SwitchRow } from '../common/SwitchRow';

export function DiscoverabilitySwitch() {
  const dispatch = useAppDispatch();
  const profile = useOwnProfile();
  const [setDiscoverability] = useSetDiscoverabilityMutation();
  const awaitWithFeedback = useRequestFeedback();

  async function saveDiscoverability(isDiscoverable: boolean): Promise<void> {
    const optimisticUpdate = dispatch(
      generatedApi.util.updateQueryData('getOwnProfile', undefined, draft => {
        draft.isDiscoverable = isDiscoverable;
      }),
    );
    const request = setDiscoverability({
      discoverabilityInput: { isDiscoverable },
    });
    if (!(await awaitWithFeedback(request))) {
      optimisticUpdate.undo();
    }
  }

  return (
    <SwitchRow
      icon="compass-outline"
      title="Show me in Discover"
      subtitle="Others see your town, never your position"
      value={profile?.isDiscoverable ?? false}
      isDisabled={!profile}
      onChange={saveDiscoverability}
    />
  );
}
