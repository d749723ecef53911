import type { ReactNode } from 'react';

import type { Option } from './FilterChips';
import { Column } from './Layout';
import { ChoiceRow } from './Selection';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Selecting an option also closes the sheet. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const selectValue = (value: Value): void => {
    props.onSelect(value);
    props.onClose();
  };
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Column gap="xs">
        {props.options.map(({ value, label }) => (
          <ChoiceRow
            key={label}
            label={label}
            selected={value === props.value}
            onPress={() => selectValue(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
