import type { IconName } from '../base/Icon';

interface SelectionOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
