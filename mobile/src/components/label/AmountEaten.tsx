import { eatenCounts } from '@tracker/core/food/label/manualEntry';
import { useController, useWatch } from 'react-hook-form';
import { FormField } from '@/components/ui/Form';
import { Row } from '@/components/ui/Stack';
import { NUMBER_FIELD, UnitPills, type LabelControl } from './FigureField';

/** How much was eaten, with its unit. Typing fixes the unit that is shown at the time. */
export function AmountEaten({ control }: { control: LabelControl }) {
  const [basis, size, unit] = useWatch({
    control,
    name: ['label.basis', 'label.servingAmount', 'label.servingUnit'],
  });
  const { value, onChange } = useController({ control, name: 'eaten.counts' }).field;
  const counts = eatenCounts(value, basis);
  const isWeighed = counts === 'weight';
  return (
    <Row align="flex-start" wrap>
      <FormField
        control={control}
        name="eaten.text"
        label="Amount eaten"
        placeholder={isWeighed ? size || '100' : '1'}
        suffix={isWeighed ? unit : undefined}
        onChangeText={() => onChange(counts)}
        {...NUMBER_FIELD}
      />
      <UnitPills
        label="Amount eaten in"
        options={[
          { value: 'servings', label: 'servings' },
          { value: 'weight', label: unit },
        ]}
        value={counts}
        onChange={onChange}
      />
    </Row>
  );
}
