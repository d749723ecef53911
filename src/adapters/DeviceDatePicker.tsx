import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getLanguage } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { Button, Sheet } from '@/shared/components';

import type { DatePickerProps } from './types';

// The native picker works in the phone's time zone, so dates cross as local calendar dates.
function toLocalDate(date: string): Date {
  return dayjs(date).toDate();
}

function fromLocalDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(props.date);
  const range = {
    value: toLocalDate(date),
    minimumDate: toLocalDate(props.minDate),
    maximumDate: dayjs(props.maxDate).endOf('day').toDate(),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        onValueChange={(_event, value) => props.onSelect(fromLocalDate(value))}
        onDismiss={props.onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('common.pickDate')}
      onClose={props.onClose}
      footer={<Button label={t('common.done')} onPress={() => props.onSelect(date)} />}
    >
      <DateTimePicker
        {...range}
        display="inline"
        locale={getLanguage()}
        themeVariant="light"
        accentColor={colors.accentText}
        onValueChange={(_event, value) => setDate(fromLocalDate(value))}
      />
    </Sheet>
  );
}
