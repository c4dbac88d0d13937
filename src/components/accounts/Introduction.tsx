import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';

interface IntroductionProps {
  title: string;
  message: string;
}

export function Introduction({ title, message }: IntroductionProps) {
  return (
    <View style={layout.stack}>
      <AppText variant="screenTitle" role="heading">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}
