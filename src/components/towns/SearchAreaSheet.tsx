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
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { RadiusControl } from './RadiusControl';
import { formatTownArea, TownSearch } from './TownSearch';

const AROUND_ME_SUBTITLES: Record<LocationState['status'], string> = {
  unknown: 'Use your current position',
  available: 'Use your current position',
  denied: 'Location is off for Pacefolk',
  unavailable: 'We can’t find your position. Tap to try again.',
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
  const checkMark = <Icon name="check" color="accentForeground" />;

  function selectTown(town: TownSummary | null): void {
    dispatch(townSelected(town?.id === homeTown?.id ? null : town));
    onClose();
  }

  async function selectAroundMe(): Promise<void> {
    if ((await dispatch(requestPosition())).position) {
      dispatch(aroundMeSelected());
      onClose();
    }
  }

  async function enableLocation(): Promise<void> {
    if ((await dispatch(requestPosition())).status === 'denied') {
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
            subtitle={AROUND_ME_SUBTITLES[locationStatus]}
            trailing={params.isAroundMe && checkMark}
            action={
              isLocationDenied && (
                <TextButton label="Turn on" onPress={enableLocation} />
              )
            }
            isDisabled={isLocationDenied}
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
        <RadiusControl
          label="Distance"
          value={params.radiusKm}
          onChange={radiusKm => dispatch(radiusSelected(radiusKm))}
        />
      </TownSearch>
    </Sheet>
  );
}
