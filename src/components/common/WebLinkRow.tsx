import { Linking } from 'react-native';
import { formatHostName } from '../../utils/webLinks';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { TextButton } from './TextButton';
import { useToast } from './ToastProvider';

interface WebLinkRowProps {
  icon: IconName;
  title: string;
  actionLabel: string;
  url: string;
}

/** Shows the host of url, so that the user knows where the link leads, and opens the browser. */
export function WebLinkRow({ icon, title, actionLabel, url }: WebLinkRowProps) {
  const showToast = useToast();

  async function openLink(): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      showToast('We couldn’t open that link.', 'error');
    }
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={formatHostName(url)}
      action={<TextButton label={actionLabel} onPress={openLink} />}
    />
  );
}
