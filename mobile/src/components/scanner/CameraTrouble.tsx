import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { showFailure } from '@/components/ui/Toast';
import { openCameraSettings } from '@/lib/barcodeReader';

const TROUBLES = {
  denied: {
    title: 'Camera access is off',
    help: openCameraSettings
      ? 'Allow the camera in Settings to scan, or type the code below.'
      : "Allow the camera in your browser's settings for this site, or type the code below.",
  },
  noCamera: {
    title: 'The camera did not start',
    help: 'Another app may be using it, or this device has none. You can type the code below.',
  },
  noReader: {
    title: 'The barcode reader did not load',
    help: 'Needs connection the first time. Try again, or type the code below.',
  },
};

interface CameraTroubleProps {
  trouble: keyof typeof TROUBLES;
  onRetry: () => void;
}

export function CameraTrouble({ trouble, onRetry }: CameraTroubleProps) {
  const openSettings = trouble === 'denied' && openCameraSettings;
  const action = openSettings
    ? { label: 'Open Settings', onPress: () => openSettings().catch(showFailure) }
    : { label: 'Try again', onPress: onRetry };
  return (
    <Card flush role="alert">
      <EmptyState icon="videocam-off-outline" hue="warn" {...TROUBLES[trouble]} action={action} />
    </Card>
  );
}
