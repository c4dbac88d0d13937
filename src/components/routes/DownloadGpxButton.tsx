import { getErrorMessage } from '../../api/errors';
import type { RouteSummary } from '../../api/generated';
import { useDownloadGpxMutation } from '../../api/routeTransfers';
import { useServices } from '../../services';
import { Button } from '../common/Button';
import { useToast } from '../common/ToastProvider';

// Separators, reserved characters, and those that a file URL would have to escape.
const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%.]+/g;
// 60 characters of up to 4 bytes fit a file system's limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

function buildFileName(routeName: string): string {
  const parts = routeName.split(UNSAFE_FILE_NAME_CHARACTERS).filter(Boolean);
  const stem = [...parts.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${stem || 'route'}.gpx`;
}

interface DownloadGpxButtonProps {
  route: RouteSummary;
}

export function DownloadGpxButton({ route }: DownloadGpxButtonProps) {
  const { share } = useServices();
  const showToast = useToast();
  const [downloadGpx, { isLoading }] = useDownloadGpxMutation();

  async function handlePress(): Promise<void> {
    try {
      await share.shareFile({
        fileName: buildFileName(route.name),
        mimeType: 'application/gpx+xml',
        content: await downloadGpx({ routeId: route.id }).unwrap(),
      });
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label="Download GPX"
      isBusy={isLoading}
      onPress={handlePress}
    />
  );
}
