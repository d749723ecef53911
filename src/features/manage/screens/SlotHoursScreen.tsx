import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SlotHoursSettings } from '@/api/generated';
import { SLOT_ICONS } from '@/features/bookings/slotIcons';
import { formatTimeOfDay } from '@/lib/dates';
import {
  Card,
  FormScreen,
  FormSelectField,
  FormSkeleton,
  ListRow,
  Notice,
  ScreenFallback,
  type Option,
} from '@/shared/components';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

import { useSaveSlotHours } from '../hooks/useBusiness';

const SLOTS = [
  { slot: 'morning', firstHour: 5, lastHour: 13 },
  { slot: 'afternoon', firstHour: 12, lastHour: 20 },
] as const;

function listHalfHourOptions(firstHour: number, lastHour: number): Option<string>[] {
  return Array.from({ length: (lastHour - firstHour) * 2 + 1 }, (_, index) => {
    const hour = String(firstHour + Math.floor(index / 2)).padStart(2, '0');
    const value = `${hour}:${index % 2 ? '30' : '00'}:00`;
    return { value, label: formatTimeOfDay(value) };
  });
}

function SlotHoursForm({ slotHours }: { slotHours: SlotHoursSettings }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ values: slotHours, resetOptions: { keepDirtyValues: true } });
  const { mutateAsync: saveSlotHours } = useSaveSlotHours();
  return (
    <FormScreen title={t('manage.slotHours.title')} form={form} onSave={saveSlotHours}>
      {SLOTS.map(({ slot, firstHour, lastHour }) => (
        <Card key={slot}>
          <ListRow icon={SLOT_ICONS[slot]} title={t(`common.slots.${slot}`)} />
          {([`${slot}Start`, `${slot}End`] as const).map((name) => (
            <FormSelectField
              key={name}
              control={form.control}
              name={name}
              label={t(`manage.slotHours.${name}`)}
              options={listHalfHourOptions(firstHour, lastHour)}
            />
          ))}
        </Card>
      ))}
      <Notice tone="info" message={t('manage.slotHours.note')} />
    </FormScreen>
  );
}

export function SlotHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePublicSettings();
  if (query.data) return <SlotHoursForm slotHours={query.data.slotHours} />;
  return (
    <ScreenFallback
      title={t('manage.slotHours.title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[2, 2]} />}
    />
  );
}
