import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import type { CatalogueSearch } from '@/hooks/useCatalogueSearch';
import { NEEDS_CONNECTION } from '@/lib/failures';
import { useSyncStatus } from '@/store/sync';

const STILL_WORKS = 'Your foods and manual entry still work.';

export const SlowSearch = ({ search }: { search: CatalogueSearch }) => (
  <Row gap="xs" grow>
    <Spinner inline label="Searching" />
    <Button label="Cancel" aria-label="Cancel search" look="text" compact onPress={search.cancel} />
  </Row>
);

/** Why the catalogue's results are not here, if they are not. */
export function SearchStatus({ search }: { search: CatalogueSearch }) {
  const { results, wasCancelled, failure, retry } = search;
  const offline = useSyncStatus((status) => status.offline);
  const again = { label: 'Try again', onPress: retry };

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
