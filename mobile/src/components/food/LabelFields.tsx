import type { manualEntrySchema } from '@tracker/core/food/packetLabel';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { FormField } from '@/components/ui/Form';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stack';
import { NUTRIENT_NAMES } from '@/lib/nutrientText';

export type LabelControl = Control<
  z.input<typeof manualEntrySchema>,
  unknown,
  z.output<typeof manualEntrySchema>
>;

const FIGURE = { inputMode: 'decimal', autoComplete: 'off', grow: true } as const;
const NUTRIENT_ROWS = [
  ['protein', 'carbs', 'fat'],
  ['fiber', 'sugar'],
] as const;
const UNIT_CHOICES = {
  energyUnit: { label: 'Energy unit', units: ['kcal', 'kJ'] },
  saltUnit: { label: 'Sodium or salt', units: ['sodium', 'salt'] },
  servingUnit: { label: 'Serving unit', units: ['g', 'ml'] },
};

/** A pair of pills beside a field, level with its box. */
function UnitSwitch({ control, name }: { control: LabelControl; name: keyof typeof UNIT_CHOICES }) {
  const { value, onChange } = useController({ control, name: `label.${name}` }).field;
  const { label, units } = UNIT_CHOICES[name];
  const options = units.map((unit) => ({ value: unit, label: unit }));
  return (
    <View style={{ flex: 1, paddingTop: 26 }}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const BASES = [
  { value: 'serving', label: 'Per serving' },
  { value: 'g', label: 'Per 100 g' },
  { value: 'ml', label: 'Per 100 ml' },
] as const;

function BasisChoice({ control }: { control: LabelControl }) {
  const basis = useController({ control, name: 'label.basis' }).field;
  const unit = useController({ control, name: 'label.servingUnit' }).field;
  return (
    <Segmented
      label="The numbers are"
      options={BASES}
      value={basis.value === 'serving' ? 'serving' : unit.value}
      onChange={(chosen) => {
        basis.onChange(chosen === 'serving' ? 'serving' : 'hundred');
        if (chosen !== 'serving') unit.onChange(chosen);
      }}
    />
  );
}

/** All that a food needs: what it is, and its calories. */
export function EssentialFields({ control }: { control: LabelControl }) {
  const energyUnit = useWatch({ control, name: 'label.energyUnit' });
  return (
    <>
      <FormField control={control} name="label.name" label="Name" autoComplete="off" />
      <BasisChoice control={control} />
      <Row align="flex-start">
        <FormField
          control={control}
          name="label.kcal"
          label={energyUnit === 'kJ' ? 'Energy' : 'Calories'}
          suffix={energyUnit}
          {...FIGURE}
        />
        <UnitSwitch control={control} name="energyUnit" />
      </Row>
    </>
  );
}

export function OptionalFields({ control }: { control: LabelControl }) {
  const [saltUnit, servingUnit] = useWatch({
    control,
    name: ['label.saltUnit', 'label.servingUnit'],
  });
  const isSalt = saltUnit === 'salt';
  return (
    <>
      <SectionHeading overline="Optional" title="The rest of the label" />
      <Row align="flex-start">
        <FormField
          control={control}
          name="label.servingAmount"
          label="Serving size"
          suffix={servingUnit}
          {...FIGURE}
        />
        <UnitSwitch control={control} name="servingUnit" />
      </Row>
      {NUTRIENT_ROWS.map((keys) => (
        <Row key={keys[0]} align="flex-start">
          {keys.map((key) => (
            <FormField
              key={key}
              control={control}
              name={`label.${key}`}
              label={NUTRIENT_NAMES[key]}
              suffix="g"
              {...FIGURE}
            />
          ))}
        </Row>
      ))}
      <Row align="flex-start">
        <FormField
          control={control}
          name="label.sodium"
          label={isSalt ? 'Salt' : 'Sodium'}
          suffix={isSalt ? 'g' : 'mg'}
          {...FIGURE}
        />
        <UnitSwitch control={control} name="saltUnit" />
      </Row>
      <Row align="flex-start">
        <FormField control={control} name="label.brand" label="Brand" autoComplete="off" grow />
        <FormField
          control={control}
          name="label.servingName"
          label="Serving name"
          placeholder="1 bar"
          autoCapitalize="none"
          autoComplete="off"
          grow
        />
      </Row>
    </>
  );
}

export const BarcodeField = ({ control }: { control: LabelControl }) => (
  <FormField
    control={control}
    name="label.barcode"
    label="Barcode"
    icon="barcode-outline"
    inputMode="numeric"
    autoComplete="off"
  />
);
