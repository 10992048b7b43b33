import { CONTROL_HEIGHT, radius, space } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { darkPalette } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ value, onChange }: TimePickerProps) {
  const palette = usePalette();
  return (
    <input
      type="time"
      aria-label="Time"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: CONTROL_HEIGHT,
        boxSizing: 'border-box',
        paddingInline: space.md,
        border: `1.5px solid ${palette.outline}`,
        borderRadius: radius.control,
        outlineColor: palette.solid,
        background: palette.card,
        color: palette.text,
        colorScheme: palette === darkPalette ? 'dark' : 'light',
        fontFamily: typeScale.input.fontFamily,
        fontSize: typeScale.input.fontSize,
      }}
    />
  );
}
