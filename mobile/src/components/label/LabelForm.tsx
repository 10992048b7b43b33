import { fromOwnFood, type Loggable, type OwnFood } from '@tracker/core/food/entries';
import { itemFor, type Helping } from '@tracker/core/food/helpings';
import { BLANK_LABEL, type FigureKey, type TypedLabel } from '@tracker/core/food/label/fields';
import { typedLabelOf } from '@tracker/core/food/label/filledIn';
import {
  manualEntrySchema,
  NOTHING_TYPED,
  type ManualEntrySchema,
} from '@tracker/core/food/label/manualEntry';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { SaveButtons } from '@/components/food/SaveButtons';
import { FormError, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/lib/newId';
import type { Edit } from '@/lib/sync/edits';
import type { WayIn } from '@/store/logFlow';
import { put } from '@/store/records';
import { hideToast } from '@/store/toast';
import { AmountEaten } from './AmountEaten';
import { FilledFrom, type LabelControl } from './FigureField';
import { BarcodeField, EssentialFields, OptionalFields } from './LabelFields';
import { LabelKeys } from './LabelKeys';
import { claimBarcode, isMeant } from './questions';

interface SavedLabel {
  food: OwnFood;
  /** What keeps the food. Saving them is up to the screen. */
  edits: Edit[];
  eaten: Helping;
  wantsNext: boolean;
}

interface LabelFormProps {
  title: string;
  /** An own food to change, another food to make an own copy of, or what is known of a new one. */
  start: { own?: OwnFood; copyOf?: Loggable; typed?: Pick<TypedLabel, 'name' | 'barcode'> };
  notice?: ReactNode;
  /** Set when saving also logs the food. The form then asks how much. */
  logging?: { destination: ReactNode; next?: WayIn };
  onSave: (saved: SavedLabel) => Promise<void>;
  /** Lets the own food be deleted. */
  onDeleted?: () => void;
}

function formFor({ own, copyOf, typed }: LabelFormProps['start']) {
  const food = own ? fromOwnFood(own) : copyOf;
  const origin = food && { food, style: own?.labelStyle };
  const label = origin ? typedLabelOf(origin) : { ...BLANK_LABEL, ...typed };
  const identity = own ?? { id: newId(), corrects: copyOf?.sourceId };
  return { origin, identity, schema: manualEntrySchema(origin), label };
}

/** A food's label, typed as it is printed. */
export function LabelForm({ title, start, notice, logging, onSave, onDeleted }: LabelFormProps) {
  const [{ origin, identity, schema, label }] = useState(() => formFor(start));
  const [typingIn, setTypingIn] = useState<FigureKey>();
  const wantsNext = useRef(false);
  const form = useZodForm(schema, { label, eaten: NOTHING_TYPED }, async (entry) => {
    const food = { ...identity, ...entry.food };
    const freeing = (await isMeant(entry)) && (await claimBarcode(food));
    if (!freeing) return;
    const edits = [...freeing, put('ownFood', food)];
    await onSave({ food, edits, eaten: entry.helping, wantsNext: wantsNext.current });
  });
  const { control } = form;
  const edited =
    onDeleted && ({ kind: 'ownFood', noun: 'food', saved: start.own, leave: onDeleted } as const);
  const deleteButton = useLeaveGuard(form.dirty && !form.busy, edited);
  useEffect(hideToast, []);

  function submit(andNext: boolean) {
    wantsNext.current = andNext;
    return form.submit();
  }

  return (
    <Screen
      title={title}
      action={deleteButton}
      footer={
        <>
          <FormError control={control} />
          {Platform.OS === 'android' && typingIn && (
            <LabelKeys key={typingIn} control={control} figure={typingIn} />
          )}
          <LabelButtons
            control={control}
            schema={logging && schema}
            next={logging?.next}
            onSave={() => submit(false)}
            onSaveAndNext={() => submit(true)}
          />
        </>
      }
    >
      <FilledFrom value={origin}>
        {notice}
        {!!label.barcode && <BarcodeField control={control} />}
        <EssentialFields control={control} />
        {logging && <AmountEaten control={control} />}
        {logging?.destination}
        <OptionalFields control={control} onTyping={setTypingIn} />
        {!label.barcode && <BarcodeField control={control} />}
      </FilledFrom>
    </Screen>
  );
}

interface LabelButtonsProps extends ComponentProps<typeof SaveButtons> {
  control: LabelControl;
  schema?: ManualEntrySchema;
}

/** Shows what the typed label comes to, which is the check on kJ and per-100 figures. */
function LabelButtons({ control, schema, ...buttons }: LabelButtonsProps) {
  const typed = useWatch({ control });
  const entry = schema?.safeParse(typed).data;
  return <SaveButtons {...buttons} item={entry && itemFor(entry.food, entry.helping)} />;
}
