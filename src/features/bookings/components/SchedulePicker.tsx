import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Slot, type BookableDate } from '@/api/generated';
import {
  ChoiceCard,
  Column,
  IconTile,
  Row,
  SectionHeader,
  SelectionMark,
  Text,
} from '@/shared/components';

import { DateStrip } from './DateStrip';
import { useSlotHours } from '../hooks/useSlotHours';
import { SLOT_ICONS } from '../slotIcons';

export interface ScheduleDraft {
  date: string | undefined;
  slot: Slot;
}

interface SchedulePickerProps {
  /** From `useBookingDates`. */
  dates: BookableDate[];
  value: ScheduleDraft;
  onChange: (value: ScheduleDraft) => void;
}

export function SchedulePicker({ dates, value, onChange }: SchedulePickerProps): ReactNode {
  const { t } = useTranslation();
  const slotHours = useSlotHours();
  return (
    <Column gap="xl">
      <DateStrip
        dates={dates.map(({ date }) => date)}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <Column gap="sm">
        <SectionHeader title={t('bookings.schedule.time')} />
        <Row role="radiogroup" aria-label={t('bookings.schedule.time')} align="stretch">
          {Object.values(Slot).map((slot) => {
            const isSelected = slot === value.slot;
            const name = t(`common.slots.${slot}`);
            // Hindi hours begin with the part of the day, which would repeat the name.
            const hours = slotHours[slot]?.replace(name, '').trim();
            return (
              <ChoiceCard
                key={slot}
                selected={isSelected}
                onPress={() => onChange({ ...value, slot })}
                style={styles.slot}
              >
                <Row justify="space-between">
                  <IconTile name={SLOT_ICONS[slot]} tone={isSelected ? 'accent' : 'tint'} />
                  <SelectionMark kind="radio" selected={isSelected} />
                </Row>
                <Column gap="none">
                  <Text variant="bodyStrong">{name}</Text>
                  <Text variant="detail" color="textMuted">
                    {hours}
                  </Text>
                </Column>
              </ChoiceCard>
            );
          })}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
