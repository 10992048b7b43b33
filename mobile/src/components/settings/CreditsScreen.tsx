import { Linking } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showFailure } from '@/store/toast';

const SOURCES = [
  {
    title: 'USDA FoodData Central',
    detail:
      'Foods: U.S. Department of Agriculture, Agricultural Research Service. Public domain (CC0).',
    icon: 'nutrition',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    title: 'Open Food Facts',
    detail: 'Products: © Open Food Facts contributors, Open Database License.',
    icon: 'barcode',
    url: 'https://world.openfoodfacts.org',
  },
  {
    title: 'OpenStreetMap',
    detail: 'Places: © OpenStreetMap contributors, Open Database License.',
    icon: 'map',
    url: 'https://www.openstreetmap.org/copyright',
  },
] as const;

export function CreditsScreen() {
  return (
    <Screen title="Data credits" backTo="/settings">
      <Text tone="muted">
        Foods and places come from open data that the server holds itself. Your searches go to no
        one else.
      </Text>
      <CardList>
        {SOURCES.map(({ url, ...source }) => (
          <ListRow key={url} {...source} onPress={() => Linking.openURL(url).catch(showFailure)} />
        ))}
      </CardList>
    </Screen>
  );
}
