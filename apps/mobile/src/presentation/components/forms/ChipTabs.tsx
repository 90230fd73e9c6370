import type { ReactElement } from 'react';

import { HorizontalScroll } from '../layout/HorizontalScroll';
import { Chip } from './Chip';
import type { SelectionProps } from './selection-props';

/** A scrolling row of chips that switches the list below it. It has the screen margin built in. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <HorizontalScroll role="tablist">
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={optionValue}
          role="tab"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...option}
        />
      ))}
    </HorizontalScroll>
  );
}
