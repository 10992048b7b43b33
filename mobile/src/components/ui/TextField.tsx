import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import type { IconName } from '@/theme/icons';
import { CONTROL_HEIGHT, radius, space } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Text, TextGrowth } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Spoken but not drawn, as in a search field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit after the text, such as `ml`. */
  suffix?: string;
  /** A control inside the field's right end. */
  trailing?: ReactNode;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, icon, suffix, trailing, grow, ...input } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  // With large text, a row of fields wraps before they become too narrow.
  const flexBasis = 76 * useWindowDimensions().fontScale;
  return (
    <View style={[styles.field, grow && [styles.grow, { flexBasis }]]}>
      {!hideLabel && (
        <Text aria-hidden variant="field">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {icon && <Icon name={icon} tone="faint" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={use(TextGrowth)}
          placeholderTextColor={palette.faint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.lines]}
        />
        {!!suffix && <Text tone="muted">{suffix}</Text>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The line under a refused field, also for choices that are not text. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="note" tone="bad">
      {message}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.solid },
  refused: { borderColor: palette.badFill },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    // No line height: it pushes an iOS field's text off centre.
    fontFamily: typeScale.input.fontFamily,
    fontSize: typeScale.input.fontSize,
    color: palette.text,
    // The box shows focus, so the browser's own ring would be a second one.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Grows to about four lines and then scrolls. Phones size it by themselves, and browsers on asking.
  lines: { alignSelf: 'center', maxHeight: 104, paddingVertical: space.md, fieldSizing: 'content' },
  trailing: { marginRight: -space.md },
}));
