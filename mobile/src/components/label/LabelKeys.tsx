import type { FigureKey } from '@tracker/core/food/label/fields';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useShownFigure, type LabelControl } from './FigureField';

/** What labels print and Android's keypad lacks. iOS's has the whole keyboard behind it. */
export function LabelKeys({ control, figure }: { control: LabelControl; figure: FigureKey }) {
  const { onChange } = useController({ control, name: `label.${figure}` }).field;
  const number = (useShownFigure(control, figure) ?? '').replace(/^[^\d.,]+/, '');
  return (
    <Row gap="sm">
      <Chip label="< Less than" aria-label="Less than" onPress={() => onChange(`<${number}`)} />
      <Chip label="Trace" onPress={() => onChange('trace')} />
    </Row>
  );
}
