import { correctedDish } from '@tracker/core/food/dishes';
import type { OwnFood } from '@tracker/core/food/entries';
import { byName } from '@tracker/core/text';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useKnownFoods } from '@/hooks/useKnownFoods';
import { itemDetail } from '@/lib/itemText';
import { kcalText } from '@/lib/nutrientText';
import { useRecordList } from '@/store/records';
import { deleteWithUndo } from '@/store/undo';

const addFood = () => router.navigate('/food/edit');
const addDish = () => router.navigate('/food/dish');
const edit = ({ id, recipe }: OwnFood) =>
  router.navigate({ pathname: recipe ? '/food/dish' : '/food/edit', params: { id } });

export function OwnFoodList() {
  const [known] = useKnownFoods();
  const foods = useRecordList('ownFood')
    .map((food) => correctedDish(food, known))
    .sort(byName);
  return (
    <Screen
      title="Your own foods"
      backTo="/diary"
      action={<IconButton icon="add" label="New food" onPress={addFood} />}
      footer={
        <Button
          label="New dish from its ingredients"
          icon="restaurant-outline"
          look="outline"
          onPress={addDish}
        />
      }
      scroll={false}
    >
      <ScreenList
        data={foods}
        keyExtractor={({ id }) => id}
        renderItem={({ item: food }) => (
          <Card flush>
            <SwipeToDelete
              name={food.name}
              onDelete={() => deleteWithUndo('ownFood', food, food.name)}
            >
              <ListRow
                title={food.name}
                detail={itemDetail({ ...food, servings: 1 })}
                value={kcalText(food.kcal)}
                onPress={() => edit(food)}
              />
            </SwipeToDelete>
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="create-outline"
            title="No foods of your own yet"
            help="What you enter by hand is kept here, and search and scans find it."
            action={{ label: 'Add a food', onPress: addFood }}
          />
        }
      />
    </Screen>
  );
}
