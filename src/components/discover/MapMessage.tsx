import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { TextButton } from '../common/TextButton';

interface MapMessageProps {
  message: string;
  onRetry?: () => void;
}

/** A line of text in the place of the selected pin's card. */
export function MapMessage({ message, onRetry }: MapMessageProps) {
  return (
    <View style={layout.screenPadding}>
      <Surface style={layout.wideRow}>
        <AppText variant="label" style={layout.fill}>
          {message}
        </AppText>
        {onRetry && <TextButton label="Try again" onPress={onRetry} />}
      </Surface>
    </View>
  );
}
