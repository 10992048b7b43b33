import { correctedItems } from '@tracker/core/food/corrections';
import type { MealTemplate } from '@tracker/core/food/entries';
import { byName } from '@tracker/core/text';
import { MealChooser } from '@/components/food/MealChooser';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useKnownFoods } from '@/hooks/useKnownFoods';
import { useLogFlow } from '@/hooks/useLogFlow';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { itemNames, itemsSummary } from '@/lib/itemText';
import { useRecordList } from '@/store/records';

export function TemplateList() {
  const [known] = useKnownFoods();
  const templates = useRecordList('mealTemplate')
    .map((template) => ({ ...template, items: correctedItems(template.items, known) }))
    .sort(byName);
  const { flow, diaryMeal } = useLogFlow();
  const today = useToday();

  const apply = ({ items }: MealTemplate) => flow.log(items).then(flow.finish);
  const create = {
    label: 'New template',
    onPress: () => flow.open('/templates/edit'),
  };

  return (
    <Screen
      title="Meal templates"
      subtitle={diaryMeal.date === today ? undefined : dayLabel(diaryMeal.date, today)}
      backTo="/diary"
      action={<MealChooser value={diaryMeal} onChange={flow.chooseMeal} />}
      footer={templates.length > 0 && <Button look="outline" icon="add" {...create} />}
      scroll={false}
    >
      <ScreenList
        data={templates}
        keyExtractor={({ id }) => id}
        renderItem={({ item: template }) => (
          <Card role="group" aria-label={template.name}>
            <Column gap="xs">
              <Text variant="strong">{template.name}</Text>
              <Text variant="chip" tone="accent">
                {itemsSummary(template.items)}
              </Text>
              <Text variant="note" tone="muted" numberOfLines={2}>
                {itemNames(template.items)}
              </Text>
            </Column>
            <Row gap="sm">
              <Button
                label={`Add to ${diaryMeal.meal}`}
                icon="add"
                look="wash"
                compact
                grow
                onPress={() => apply(template)}
              />
              <Button
                label="Edit"
                aria-label={`Edit ${template.name}`}
                look="text"
                compact
                onPress={() => flow.open('/templates/edit', { id: template.id })}
              />
            </Row>
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="albums-outline"
            title="No templates yet"
            help="Save a meal that you eat often, and log all of it with one tap."
            action={create}
          />
        }
      />
    </Screen>
  );
}
