import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/types';
import { radii, spacing } from '@/lib/theme';
import { Button, Sheet } from '@/shared/components';

const INPUT_STYLE = {
  padding: spacing.md,
  borderRadius: radii.field,
  borderWidth: 1,
  fontSize: 16,
};

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(props.date);
  const isInRange = date >= props.minDate && date <= props.maxDate;
  return (
    <Sheet
      title={t('common.pickDate')}
      onClose={props.onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={!isInRange}
          onPress={() => props.onSelect(date)}
        />
      }
    >
      <input
        type="date"
        aria-label={t('common.pickDate')}
        value={date}
        min={props.minDate}
        max={props.maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
