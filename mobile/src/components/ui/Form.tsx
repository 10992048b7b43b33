import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeFailure } from '@/lib/failures';
import { Button } from './Button';
import { ChipGroup, type ChoiceProps } from './Chip';
import { Notice } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import { FieldError, TextField, type TextFieldProps } from './TextField';

/** Gives a function that resolves once React has drawn all updates so far, or the form is gone. */
function useNextDraw() {
  const [draws, setDraws] = useState(0);
  const waiting = useRef<(() => void)[] | null>([]);
  useEffect(() => {
    waiting.current = [];
    return () => {
      waiting.current?.forEach((resolve) => resolve());
      waiting.current = null;
    };
  }, [draws]);
  return () =>
    new Promise<void>((resolve) => {
      if (!waiting.current) return resolve();
      waiting.current.push(resolve);
      setDraws((count) => count + 1);
    });
}

/**
 * A form checked by `schema`. `submit` passes the parsed values to `save`, once at a time;
 * if that throws, `<FormError>` shows why and the fields keep what was typed.
 */
export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  save: (values: Parsed, form: { reset(): void }) => unknown,
) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting: busy, isDirty: dirty, errors } = useFormState({ control: form.control });
  const nextDraw = useNextDraw();
  // The keyboard's own key can be pressed twice before `busy` has been drawn.
  const isSaving = useRef(false);

  // Fields are checked against each other, so a change to one can mend the error of another.
  const { subscribe, trigger } = form;
  const hasErrors = Object.keys(errors).length > 0;
  useEffect(() => {
    if (!hasErrors) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && void trigger(),
    });
  }, [hasErrors, subscribe, trigger]);

  // A leave guard must see `busy` for as long as the save may navigate, however quick it is.
  async function saveWhileBusy(values: Parsed) {
    await nextDraw();
    await save(values, form);
    await nextDraw();
  }

  async function submit() {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await form.handleSubmit(saveWhileBusy)();
    } catch (error) {
      form.setError('root', { message: describeFailure(error) });
    }
    isSaving.current = false;
  }

  const { control, getValues, setValue, setError, setFocus, reset } = form;
  return { control, getValues, setValue, setError, setFocus, reset, submit, busy, dirty };
}

interface Binding<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Binding<Typed, Parsed> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onBlur={onBlur}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}

export function FormChoice<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...group
}: Binding<Typed, Parsed> &
  Pick<ChoiceProps<string | number>, 'label' | 'options'> & { look?: 'chip' | 'segment' }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <Text aria-hidden variant="field">
        {group.label}
      </Text>
      <ChipGroup {...group} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** Why the last save failed. Put it beside the save button. */
export function FormError<Typed extends FieldValues, Parsed>({
  control,
}: Pick<Binding<Typed, Parsed>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice kind="error" message={message} /> : null;
}

interface SubmitButtonProps<Typed extends FieldValues, Parsed> {
  form: ReturnType<typeof useZodForm<Typed, Parsed>>;
  label: string;
  'aria-label'?: string;
}

/** The save button, under why the last save failed. */
export function SubmitButton<Typed extends FieldValues, Parsed>({
  form,
  ...labels
}: SubmitButtonProps<Typed, Parsed>) {
  return (
    <>
      <FormError control={form.control} />
      <Button {...labels} busy={form.busy} onPress={form.submit} />
    </>
  );
}
