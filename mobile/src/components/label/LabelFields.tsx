import type { FigureKey } from '@tracker/core/food/label/fields';
import { figuresFollowWeight } from '@tracker/core/food/label/filledIn';
import { use } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormField } from '@/components/ui/Form';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stack';
import { NUTRIENT_NAMES } from '@/lib/nutrientText';
import { FigureField, FilledFrom, UnitPills, type LabelControl } from './FigureField';

const NUTRIENT_ROWS = [
  ['protein', 'carbs', 'fat'],
  ['fiber', 'sugar'],
] as const;
const UNIT_CHOICES = {
  energyUnit: { label: 'Energy unit', units: ['kcal', 'kJ'] },
  saltUnit: { label: 'Sodium or salt', units: ['sodium', 'salt'] },
  servingUnit: { label: 'Serving unit', units: ['g', 'ml'] },
};

function UnitSwitch({ control, name }: { control: LabelControl; name: keyof typeof UNIT_CHOICES }) {
  const { value, onChange } = useController({ control, name: `label.${name}` }).field;
  const { label, units } = UNIT_CHOICES[name];
  const options = units.map((unit) => ({ value: unit, label: unit }));
  return <UnitPills label={label} options={options} value={value} onChange={onChange} />;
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
      <Row align="flex-start" wrap>
        <FigureField
          control={control}
          figure="kcal"
          label={energyUnit === 'kJ' ? 'Energy' : 'Calories'}
          suffix={energyUnit}
        />
        <UnitSwitch control={control} name="energyUnit" />
      </Row>
    </>
  );
}

interface OptionalFieldsProps {
  control: LabelControl;
  /** Told which nutrient has the keypad, if any. */
  onTyping: (figure?: FigureKey) => void;
}

export function OptionalFields({ control, onTyping }: OptionalFieldsProps) {
  const [basis, saltUnit, servingUnit] = useWatch({
    control,
    name: ['label.basis', 'label.saltUnit', 'label.servingUnit'],
  });
  const origin = use(FilledFrom);
  const areFollowing = basis === 'serving' && origin && figuresFollowWeight(origin);
  const isSalt = saltUnit === 'salt';
  const nutrient = (figure: FigureKey) => ({
    control,
    figure,
    onFocus: () => onTyping(figure),
    onBlur: () => onTyping(),
  });
  return (
    <>
      <SectionHeading overline="Optional" title="The rest of the label" />
      <Row align="flex-start" wrap>
        <FigureField
          control={control}
          figure="servingAmount"
          hint={areFollowing ? 'Filled-in figures follow it' : undefined}
          label="Serving size"
          suffix={servingUnit}
        />
        <UnitSwitch control={control} name="servingUnit" />
      </Row>
      {NUTRIENT_ROWS.map((keys) => (
        <Row key={keys[0]} align="flex-start" wrap>
          {keys.map((key) => (
            <FigureField key={key} {...nutrient(key)} label={NUTRIENT_NAMES[key]} suffix="g" />
          ))}
        </Row>
      ))}
      <Row align="flex-start" wrap>
        <FigureField
          {...nutrient('sodium')}
          label={isSalt ? 'Salt' : 'Sodium'}
          suffix={isSalt ? 'g' : 'mg'}
        />
        <UnitSwitch control={control} name="saltUnit" />
      </Row>
      <Row align="flex-start" wrap>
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
