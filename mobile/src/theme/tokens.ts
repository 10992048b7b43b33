import { withOpacity, type Palette } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 10, control: 14, card: 20, sheet: 28, round: 999 } as const;

export const MIN_TARGET = 44;
export const CONTROL_HEIGHT = 48;

/** On tablets and in browsers, content stays in a column this wide. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const restingShadow = ({ shade }: Palette) => `0 4px 12px ${withOpacity(shade, 0.08)}`;
export const floatingShadow = ({ shade }: Palette) => `0 8px 20px ${withOpacity(shade, 0.18)}`;
