import type { LocalDate } from '@tracker/core/dates';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { logTo } from '@/store/logFlow';

/** The two ways into logging. With no date, they log to today. */
export function LogFoodButtons({ date }: { date?: LocalDate }) {
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Search"
        aria-label="Search food"
        icon="search"
        compact
        grow
        onPress={() => logTo({ date }).open('/food/search')}
      />
      <Button
        label="Scan"
        aria-label="Scan barcode"
        icon="barcode-outline"
        look="wash"
        compact
        grow
        onPress={() => logTo({ date }).open('/food/scan')}
      />
    </Row>
  );
}
