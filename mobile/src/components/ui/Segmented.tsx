import { ChipGroup, type ChoiceProps } from './Chip';

/** Pills that fill the row and switch a view. */
export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  return <ChipGroup look="segment" {...props} />;
}
