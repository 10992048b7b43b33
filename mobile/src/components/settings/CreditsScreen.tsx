import { FOOD_PUBLISHERS } from '@tracker/core/food/sources';
import { Linking } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const SOURCES = [
  ...FOOD_PUBLISHERS.map(({ name, covers, credit, url }) => ({
    title: name,
    detail: `${covers}. ${credit}.`,
    icon: 'nutrition' as const,
    url,
  })),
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
          <ListRow key={url} {...source} onPress={() => Linking.openURL(url)} />
        ))}
      </CardList>
    </Screen>
  );
}
