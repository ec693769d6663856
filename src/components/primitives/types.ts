/** May return a promise: further presses are then ignored until it settles. */
export type PressHandler = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}
