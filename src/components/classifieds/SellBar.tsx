import { useNavigation } from '@react-navigation/native';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';

export function SellBar() {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        icon="plus"
        label="Sell something"
        onPress={() => navigation.navigate('CreateClassifiedAd')}
      />
    </BottomBar>
  );
}
