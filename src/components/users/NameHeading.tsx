import { useTextWidth } from '../../hooks/useTextWidth';
import { AppText } from '../common/AppText';

const MAX_LARGE_NAME_LENGTH = 20;
const MIN_WIDTH_FOR_LARGE_NAME = 360;

interface NameHeadingProps {
  name: string;
}

/** The name beside the picture of a profile, group or organisation. It is smaller where it would wrap. */
export function NameHeading({ name }: NameHeadingProps) {
  const textWidth = useTextWidth();
  const isLarge =
    name.length <= MAX_LARGE_NAME_LENGTH &&
    textWidth >= MIN_WIDTH_FOR_LARGE_NAME;
  return (
    <AppText variant={isLarge ? 'detailTitle' : 'figure'} role="heading">
      {name}
    </AppText>
  );
}
