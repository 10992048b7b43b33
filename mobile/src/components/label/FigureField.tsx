import type { FigureKey } from '@tracker/core/food/label/fields';
import { filledTexts, type LabelOrigin } from '@tracker/core/food/label/filledIn';
import type { ManualEntrySchema } from '@tracker/core/food/label/manualEntry';
import { createContext, use } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import type { ChoiceProps } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Form';
import { Segmented } from '@/components/ui/Segmented';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useIsCramped } from '@/hooks/useIsCramped';
import { FRACTION_KEYPAD } from '@/lib/fractionKeypad';

export type LabelControl = Control<
  z.input<ManualEntrySchema>,
  unknown,
  z.output<ManualEntrySchema>
>;

export const FilledFrom = createContext<LabelOrigin | undefined>(undefined);

export const NUMBER_FIELD = {
  keyboardType: FRACTION_KEYPAD,
  autoComplete: 'off',
  autoCorrect: false,
  grow: true,
} as const;

interface FigureFieldProps extends TextFieldProps {
  control: LabelControl;
  figure: FigureKey | 'servingAmount';
}

/** Until it is typed in, a field shows the food's own figure in the units that are chosen. */
export function useShownFigure(control: LabelControl, figure: FigureFieldProps['figure']) {
  const origin = use(FilledFrom);
  return useWatch({
    control,
    name: 'label',
    compute: (label) => label[figure] ?? (origin ? filledTexts(origin, label)[figure] : ''),
  });
}

export function FigureField({ control, figure, ...field }: FigureFieldProps) {
  const value = useShownFigure(control, figure);
  return (
    <FormField
      control={control}
      name={`label.${figure}`}
      value={value}
      selectTextOnFocus
      {...NUMBER_FIELD}
      {...field}
    />
  );
}

/** A pair of pills level with a field's box, or below it where they would not fit. */
export function UnitPills<Unit extends string>(props: ChoiceProps<Unit>) {
  return (
    <View style={useIsCramped() ? { width: '100%' } : { flex: 1, paddingTop: 26 }}>
      <Segmented {...props} />
    </View>
  );
}
