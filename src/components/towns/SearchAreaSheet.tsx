import { useState } from 'react';
import { Linking, View } from 'react-native';
import type { TownSummary } from '../../api/generated';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { LocationState } from '../../store/locationSlice';
import { requestPosition } from '../../store/locationThunks';
import {
  aroundMeSelected,
  radiusSelected,
  townSelected,
} from '../../store/searchAreaSlice';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { RadiusControl } from './RadiusControl';
import { formatTownArea, TownSearch } from './TownSearch';

const LOCATION_PROBLEMS: Partial<Record<LocationState['status'], string>> = {
  denied: 'Location is off for Pacefolk, so you search by town.',
  unavailable: 'We can’t find your position. Tap “Around me” to try again.',
};

interface SearchAreaSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SearchAreaSheet({ isVisible, onClose }: SearchAreaSheetProps) {
  const dispatch = useAppDispatch();
  const { params } = useSearchArea();
  const homeTown = useOwnProfile()?.homeTown;
  const searchedTown = useAppSelector(state => state.searchArea.town);
  const locationStatus = useAppSelector(state => state.location.status);
  const isLocationDenied = locationStatus === 'denied';
  const locationProblem = LOCATION_PROBLEMS[locationStatus];
  const [isLocating, setIsLocating] = useState(false);
  const checkMark = <Icon name="check" color="accentForeground" />;

  function selectTown(town: TownSummary | null): void {
    dispatch(townSelected(town?.id === homeTown?.id ? null : town));
    onClose();
  }

  async function selectAroundMe(): Promise<void> {
    setIsLocating(true);
    const { status, position } = await dispatch(requestPosition());
    setIsLocating(false);
    if (position) {
      dispatch(aroundMeSelected());
      onClose();
    } else if (isLocationDenied && status === 'denied') {
      // After an earlier refusal, the system may no longer show its prompt.
      await Linking.openSettings();
    }
  }

  return (
    <Sheet
      isTall
      title="Search area"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <TownSearch onSelect={selectTown}>
        <View>
          <ListRow
            icon="crosshairs-gps"
            title="Around me"
            subtitle={
              isLocating
                ? 'Finding your position…'
                : 'Use your current position'
            }
            trailing={params.isAroundMe && checkMark}
            action={
              isLocationDenied && (
                <TextButton label="Turn on" onPress={selectAroundMe} />
              )
            }
            isDisabled={isLocationDenied || isLocating}
            onPress={selectAroundMe}
          />
          <ListRow
            icon="home-outline"
            title={homeTown?.name ?? 'Home town'}
            subtitle="Your home town"
            trailing={!params.isAroundMe && !searchedTown && checkMark}
            onPress={() => selectTown(null)}
          />
          {searchedTown && (
            <ListRow
              icon="map-marker-outline"
              title={searchedTown.name}
              subtitle={formatTownArea(searchedTown)}
              trailing={checkMark}
              onPress={onClose}
            />
          )}
        </View>
        {locationProblem && (
          <Notice
            tone="warning"
            icon="crosshairs-off"
            message={locationProblem}
          />
        )}
        <RadiusControl
          label="Distance"
          value={params.radiusKm}
          onChange={radiusKm => dispatch(radiusSelected(radiusKm))}
        />
      </TownSearch>
    </Sheet>
  );
}
