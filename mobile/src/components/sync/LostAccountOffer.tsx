import { formatCount } from '@tracker/core/format';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import type { FormerPlayer } from '@/storage/formerPlayers';
import { settleLostAccount } from '@/store/sync';

export function LostAccountOffer({ me, records }: FormerPlayer) {
  const kept = records > 0 ? `its settings and ${formatCount(records, 'record')}` : 'its settings';

  async function discard() {
    const agreed = await confirm({
      title: 'Discard your earlier records?',
      message: 'They are only on this device. Discarding them cannot be undone.',
      confirmLabel: 'Discard records',
      destructive: true,
    });
    if (agreed) await settleLostAccount(me, 'discard');
  }

  return (
    <>
      <Notice
        title="The server lost your earlier account"
        message={`This device has kept ${kept}.`}
      />
      <Row gap="sm" wrap>
        <Button
          grow
          compact
          label="Bring them in"
          onPress={() => settleLostAccount(me, 'bringIn')}
        />
        <Button grow compact look="outline" label="Discard" onPress={discard} />
      </Row>
    </>
  );
}
