import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { openLocationSettings } from '@/lib/location/watchLocation';
import type { LocationTrouble } from '@/lib/location/whereabouts';

const WHERE = openLocationSettings ? 'Settings' : "your browser's settings for this site";

const TROUBLES = {
  denied: {
    title: 'Explore needs your location',
    help: `It finds the places near you and confirms a check-in. Friends see where you check in, and nothing else. If you are not asked again, allow it in ${WHERE}.`,
  },
  unavailable: {
    title: 'Could not find where you are',
    help: 'Check that location is switched on for this device. Indoors, try near a window.',
  },
};

export function LocationHelp({
  trouble,
  onRetry,
}: {
  trouble: LocationTrouble;
  onRetry: () => void;
}) {
  const openSettings = trouble === 'denied' && openLocationSettings;
  return (
    <Card role="alert">
      <EmptyState icon="location-outline" hue="warn" {...TROUBLES[trouble]} />
      <Button label="Try again" onPress={onRetry} />
      {openSettings && <Button label="Open Settings" look="wash" onPress={() => openSettings()} />}
    </Card>
  );
}
