import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { updateSite, type SiteOverview } from '@/api/generated';
import { cleaningIntervalSchema } from '@/features/sites/siteSchema';
import { createSubmitHandler } from '@/lib/forms';
import { useApiMutation } from '@/lib/queries';
import { showToast } from '@/lib/toast';
import { Button, ChipGroup, ErrorNotice, FormTextField, Sheet } from '@/shared/components';

const COMMON_INTERVAL_DAYS = [15, 30, 60, 90, 180];

const intervalSchema = z.object({ cleaningIntervalDays: cleaningIntervalSchema });

type IntervalUpdate = z.output<typeof intervalSchema>;

interface IntervalSheetProps {
  site: SiteOverview;
  onClose: () => void;
}

export function IntervalSheet({ site, onClose }: IntervalSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<z.input<typeof intervalSchema>, unknown, IntervalUpdate>({
    resolver: standardSchemaResolver(intervalSchema),
    defaultValues: { cleaningIntervalDays: String(site.cleaningIntervalDays) },
  });
  const { errors, isSubmitting } = form.formState;
  const saveInterval = useApiMutation(
    (body: IntervalUpdate) => updateSite({ path: { site_id: site.id }, body }),
    { invalidates: ['home', 'reminders', 'sites'] },
  );
  const submit = createSubmitHandler(form, async (values) => {
    await saveInterval.mutateAsync(values);
    showToast(t('common.saved'));
    onClose();
  });
  const intervalText = useWatch({ control: form.control, name: 'cleaningIntervalDays' });

  const footer = (
    <>
      <ErrorNotice error={errors.root?.message} />
      <Button requiresConnection label={t('common.save')} loading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet
      title={site.name}
      subtitle={t('notifications.reminders.intervalHint')}
      onClose={onClose}
      footer={footer}
    >
      <FormTextField
        control={form.control}
        name="cleaningIntervalDays"
        label={t('notifications.reminders.intervalLabel')}
        keyboardType="number-pad"
        maxLength={3}
      />
      <ChipGroup
        label={t('notifications.reminders.presets')}
        options={COMMON_INTERVAL_DAYS.map((days) => ({
          value: String(days),
          label: t('notifications.reminders.dayCount', { days }),
        }))}
        value={intervalText}
        onChange={(text) => form.setValue('cleaningIntervalDays', text, { shouldValidate: true })}
      />
    </Sheet>
  );
}
