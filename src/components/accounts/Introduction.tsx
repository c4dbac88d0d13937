import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface IntroductionProps {
  icon?: IconName;
  title: string;
  message: string;
}

export function Introduction({ icon, title, message }: IntroductionProps) {
  return (
    <View style={layout.stack}>
      {icon && <IconTile icon={icon} size={52} />}
      <AppText variant="screenTitle" role="heading">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}
