import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CatalogueSearch } from '@/hooks/useCatalogueSearch';
import { NEEDS_CONNECTION } from '@/lib/failures';
import { useSyncStatus } from '@/store/sync';

const STILL_WORKS = 'Your recent foods, own foods and manual entry still work.';

/** Why the catalogue's results are not here yet, if they are not. */
export function SearchStatus({ search }: { search: CatalogueSearch }) {
  const { results, isSlow, wasCancelled, failure, cancel, retry } = search;
  const offline = useSyncStatus((status) => status.offline);
  const again = { label: 'Try again', onPress: retry };

  if (isSlow) {
    return (
      <Row>
        <Spinner inline label="Searching" />
        <Text tone="muted" style={{ flex: 1 }}>
          Searching…
        </Text>
        <Button label="Cancel" aria-label="Cancel search" look="wash" compact onPress={cancel} />
      </Row>
    );
  }
  if (wasCancelled) return <Notice message="Search cancelled." action={again} />;
  if (!failure && !(offline && !results)) return null;
  return (
    <Notice
      kind="warning"
      title={failure ?? NEEDS_CONNECTION}
      message={STILL_WORKS}
      action={failure ? again : undefined}
    />
  );
}
