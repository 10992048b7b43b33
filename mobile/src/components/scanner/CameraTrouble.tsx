import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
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
  canAskAgain: boolean;
  onRetry: () => void;
}

export function CameraTrouble({ trouble, canAskAgain, onRetry }: CameraTroubleProps) {
  const openSettings = trouble === 'denied' && openCameraSettings;
  return (
    <Card role="alert">
      <EmptyState icon="videocam-off-outline" hue="warn" {...TROUBLES[trouble]} />
      {openSettings && <Button label="Open Settings" onPress={openSettings} />}
      {(trouble !== 'denied' || canAskAgain) && (
        <Button label="Try again" look="wash" onPress={onRetry} />
      )}
    </Card>
  );
}
