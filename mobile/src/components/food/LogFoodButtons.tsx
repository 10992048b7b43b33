import type { LocalDate } from '@tracker/core/dates';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

/** The two ways into logging. With no date, they log to today. */
export function LogFoodButtons({ date }: { date?: LocalDate }) {
  const params = date ? { date } : {};
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Search"
        aria-label="Search food"
        icon="search"
        compact
        grow
        onPress={() => router.navigate({ pathname: '/food/search', params })}
      />
      <Button
        label="Scan"
        aria-label="Scan barcode"
        icon="barcode-outline"
        look="wash"
        compact
        grow
        onPress={() => router.navigate({ pathname: '/food/scan', params })}
      />
    </Row>
  );
}
