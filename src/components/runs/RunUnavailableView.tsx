import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';

/** Replaces a list that belongs to a run which the server no longer shows to the viewer. */
export function RunUnavailableView() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="map-marker-question-outline"
      title="This run isn’t available"
      message="It may have been removed, or it isn’t shared with you."
    >
      <Button label="Go back" onPress={navigation.goBack} />
    </EmptyView>
  );
}
