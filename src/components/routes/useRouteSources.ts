import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../common/Icon';
import { usePickTrackFile } from './usePickTrackFile';

export interface RouteSource {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns the ways to create a route. With returnTo, the saved route goes to that screen. */
export function useRouteSources(returnTo?: 'PlanRun'): RouteSource[] {
  const navigation = useNavigation();
  const pickTrackFile = usePickTrackFile(file =>
    navigation.navigate('ImportRoute', { file, returnTo }),
  );
  return [
    {
      label: 'Draw',
      description: 'Tap the map and follow real paths',
      icon: 'vector-polyline-edit',
      onPress: () => navigation.navigate('RouteEditor', { returnTo }),
    },
    {
      label: 'Import',
      description: 'A GPX or TCX file from your watch or another app',
      icon: 'file-upload-outline',
      onPress: pickTrackFile,
    },
  ];
}
