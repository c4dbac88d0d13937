import { StackActions, useNavigation } from '@react-navigation/native';
import type { DiscoverSegment } from '../../api/generated';
import { Button, type ButtonProps } from '../common/Button';

interface OpenDiscoverButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant'
> {
  segment: DiscoverSegment;
}

export function OpenDiscoverButton({
  segment,
  ...buttonProps
}: OpenDiscoverButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      onPress={() =>
        navigation.dispatch(
          StackActions.popTo('Tabs', {
            screen: 'Discover',
            params: { segment },
          }),
        )
      }
    />
  );
}
