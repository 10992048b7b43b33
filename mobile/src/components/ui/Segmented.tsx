import { ChipGroup, type ChoiceProps } from './Chip';

/** Equal-width pills that switch a view. */
export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  return <ChipGroup look="segment" {...props} />;
}
