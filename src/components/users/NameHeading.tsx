import { useWindowDimensions } from 'react-native';
import { AppText } from '../common/AppText';

const MAX_LARGE_NAME_LENGTH = 20;
const MIN_WIDTH_FOR_LARGE_NAME = 360;

interface NameHeadingProps {
  name: string;
}

/** The name beside a profile's or a group's picture. It is smaller where it would wrap. */
export function NameHeading({ name }: NameHeadingProps) {
  const { width } = useWindowDimensions();
  const isLarge =
    name.length <= MAX_LARGE_NAME_LENGTH && width >= MIN_WIDTH_FOR_LARGE_NAME;
  return (
    <AppText variant={isLarge ? 'detailTitle' : 'figure'} role="heading">
      {name}
    </AppText>
  );
}
