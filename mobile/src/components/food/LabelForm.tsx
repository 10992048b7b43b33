import { itemFor, type Helping } from '@tracker/core/food/helpings';
import { kcalOf } from '@tracker/core/food/nutrients';
import {
  doubtAbout,
  manualEntrySchema,
  type LabelledFood,
  type TypedLabel,
} from '@tracker/core/food/packetLabel';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { kcalText } from '@/lib/nutrientText';
import { FRACTION_KEYPAD } from '@/lib/fractionKeypad';
import { hideToast } from '@/store/toast';
import { BarcodeField, EssentialFields, OptionalFields, type LabelControl } from './LabelFields';

interface LabelFormProps {
  title: string;
  initial: TypedLabel;
  notice?: ReactNode;
  action?: ReactNode;
  /** The meal and date fields, when saving also logs the food. The form then asks how much. */
  destination?: ReactNode;
  onSave: (food: LabelledFood, eaten: Helping) => Promise<void>;
}

/** A food's label, typed as it is printed. */
export function LabelForm({ title, initial, notice, action, destination, onSave }: LabelFormProps) {
  const defaults = { label: initial, eaten: '' };
  const form = useZodForm(manualEntrySchema, defaults, async ({ food, helping }) => {
    const doubt = doubtAbout(food);
    const isMeant =
      !doubt ||
      (await confirm({
        title: 'Do these numbers look right?',
        message: doubt,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Check them',
      }));
    if (isMeant) await onSave(food, helping);
  });
  const { control } = form;
  useLeaveGuard(form.dirty && !form.busy);
  useEffect(hideToast, []);

  return (
    <Screen
      title={title}
      action={action}
      footer={
        <>
          <FormError control={control} />
          <SaveButton control={control} logs={!!destination} onPress={form.submit} />
        </>
      }
    >
      {notice}
      {!!initial.barcode && <BarcodeField control={control} />}
      <EssentialFields control={control} />
      {destination && <AmountEaten control={control} />}
      {destination}
      <OptionalFields control={control} />
      {!initial.barcode && <BarcodeField control={control} />}
    </Screen>
  );
}

function AmountEaten({ control }: { control: LabelControl }) {
  const [basis, size, unit] = useWatch({
    control,
    name: ['label.basis', 'label.servingAmount', 'label.servingUnit'],
  });
  const isWeighed = basis === 'hundred' && size.trim() === '';
  return (
    <FormField
      control={control}
      name="eaten"
      label={isWeighed ? 'Amount eaten' : 'Servings eaten'}
      placeholder={isWeighed ? '100' : '1'}
      suffix={isWeighed ? unit : undefined}
      keyboardType={isWeighed ? 'decimal-pad' : FRACTION_KEYPAD}
      autoComplete="off"
    />
  );
}

interface SaveButtonProps {
  control: LabelControl;
  logs: boolean;
  onPress: () => void;
}

/** Shows what the typed label comes to, which is the check on kJ and per-100 figures. */
function SaveButton({ control, logs, onPress }: SaveButtonProps) {
  const entry = manualEntrySchema.safeParse(useWatch({ control })).data;
  const kcal = logs && entry && kcalText(kcalOf(itemFor(entry.food, entry.helping)));
  return <Button label={kcal ? `Save · ${kcal}` : 'Save'} aria-label="Save" onPress={onPress} />;
}
