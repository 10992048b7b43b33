// Styles that spare a browser work and change nothing that is seen. Phones need none.
import type { ViewStyle } from 'react-native';

/** For a view that only puts full-width views one below another. */
export const plainFlow: ViewStyle = {};

/** For a view that draws nothing outside its own box. */
export const selfContained: ViewStyle = {};
