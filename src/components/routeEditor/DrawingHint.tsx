import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';

interface DrawingHintProps {
  hasStart: boolean;
  isFollowingPaths: boolean;
}

/** Says what to do next while the route has no leg. */
export function DrawingHint({ hasStart, isFollowingPaths }: DrawingHintProps) {
  if (useIsOffline()) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message="You’re offline. Drawing a route needs a connection."
      />
    );
  }
  return (
    <View style={layout.wideRow}>
      <IconTile icon="gesture-tap" />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">
          {hasStart
            ? 'Tap where you’ll go next'
            : 'Tap the map to set your start'}
        </AppText>
        <AppText variant="secondary">
          {isFollowingPaths
            ? 'We’ll join your points along paths and streets.'
            : 'We’ll join your points with straight lines.'}
        </AppText>
      </View>
    </View>
  );
}
