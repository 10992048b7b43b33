import { typedAmount } from '@tracker/core/amounts';
import { servingAmountSchema } from '@tracker/core/food/food';
import { unitMeasure, type FoodHelping, type Helping } from '@tracker/core/food/helpings';
import { asPortionOf, namedPortionSchema, portionOwnerId } from '@tracker/core/food/namedPortions';
import { weightText } from '@tracker/core/food/portionLabels';
import { quantityIn } from '@tracker/core/food/remeasure';
import { editableNumber } from '@tracker/core/format';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { DeleteButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { FRACTION_KEYPAD } from '@/lib/fractionKeypad';
import { newId } from '@/lib/newId';
import { put, saveRecords, useRecordList } from '@/store/records';
import { deleteWithUndo } from '@/store/undo';

const typedPortionSchema = namedPortionSchema
  .pick({ name: true })
  .extend({ amount: typedAmount(servingAmountSchema, { thousands: true }) });

interface PortionNamerProps extends FoodHelping {
  onNamed: (helping: Helping) => void;
}

/** A chip that keeps an amount of a food under the player's own name for it. */
export function PortionNamer(props: PortionNamerProps) {
  const [isOpen, setOpen] = useState(false);
  const foodId = portionOwnerId(props.food);
  if (!foodId || !props.food.servingAmount) return null;
  return (
    <>
      <Chip
        label="My portion"
        aria-label="Name a portion"
        icon="add"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {isOpen && <PortionSheet {...props} foodId={foodId} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A drink that is being weighed gets a portion in grams. */
function unitFor({ food, helping }: FoodHelping) {
  const unit = helping.measure.unit ?? food.servingUnit;
  return unit === 'ml' || unit === 'fl oz' ? 'ml' : 'g';
}

function PortionSheet(props: PortionNamerProps & { foodId: string; onClose: () => void }) {
  const { food, helping, foodId, onNamed, onClose } = props;
  const kept = useRecordList('namedPortion').filter((portion) => portion.foodId === foodId);
  const unit = unitFor(props);
  const weight = helping.quantity ? quantityIn(unitMeasure(unit, food), helping) : null;
  const opening = { name: '', amount: editableNumber(weight) };

  const form = useZodForm(typedPortionSchema, opening, async (typed) => {
    const namesake = kept.find(({ name }) => name.toLowerCase() === typed.name.toLowerCase());
    const portion = { ...typed, id: namesake?.id ?? newId(), foodId, unit } as const;
    await saveRecords([put('namedPortion', portion)]);
    const measure = asPortionOf(food, portion);
    if (measure) onNamed({ quantity: 1, measure });
    onClose();
  });
  const field = {
    control: form.control,
    autoComplete: 'off',
    grow: true,
    onSubmitEditing: form.submit,
  } as const;

  return (
    <Sheet title="Name a portion" icon="bookmark-outline" onClose={onClose}>
      <Row align="flex-start" wrap>
        <FormField
          {...field}
          name="name"
          label="Name"
          placeholder="my bowl"
          autoCapitalize="none"
          autoFocus
        />
        <FormField
          {...field}
          name="amount"
          label="It holds"
          suffix={unit}
          keyboardType={FRACTION_KEYPAD}
          selectTextOnFocus
        />
      </Row>
      <FormError control={form.control} />
      <Button label="Keep this portion" onPress={form.submit} />
      {kept.length > 0 && (
        <CardList>
          {kept.map((portion) => (
            <ListRow
              key={portion.id}
              title={portion.name}
              value={weightText(portion.amount, portion.unit)}
              trailing={
                <DeleteButton
                  name={portion.name}
                  // The sheet would cover the Undo.
                  onPress={() =>
                    deleteWithUndo('namedPortion', portion, portion.name).then(onClose)
                  }
                />
              }
            />
          ))}
        </CardList>
      )}
    </Sheet>
  );
}
