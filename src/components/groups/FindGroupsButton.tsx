import { StackActions, useNavigation } from '@react-navigation/native';
import { Button, type ButtonProps } from '../common/Button';

type FindGroupsButtonProps = Pick<ButtonProps, 'label' | 'variant'>;

export function FindGroupsButton(buttonProps: FindGroupsButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      onPress={() =>
        navigation.dispatch(
          StackActions.popTo('Tabs', {
            screen: 'Discover',
            params: { segment: 'groups' },
          }),
        )
      }
    />
  );
}
