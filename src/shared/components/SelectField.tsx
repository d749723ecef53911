import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, fieldStyles, type FieldProps } from './Field';
import type { Option } from './FilterChips';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>(props: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  const text = selectedOption?.label ?? t('common.choose');
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Touchable
        aria-label={`${props.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, !!props.error && fieldStyles.invalid]}
      >
        <Text fill color={selectedOption ? 'text' : 'textMuted'}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={props.options}
          value={props.value}
          onSelect={props.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
