import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Icon, ListRow } from '@/shared/components';

import type { SiteForm } from '../siteSchema';

/** Collapsed for a new site. It stays open afterwards, so that no field's error is hidden. */
export function OptionalFields({
  form: { control },
  isNewSite,
}: {
  form: SiteForm;
  isNewSite: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isNewSite);
  const heading = { title: t('sites.editor.more'), subtitle: t('sites.editor.moreHint') };
  if (!isExpanded) {
    return (
      <Card onPress={() => setIsExpanded(true)}>
        <ListRow {...heading} trailing={<Icon name="chevron-down" size={18} />} />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow {...heading} />
      <FormTextField
        control={control}
        name="cleaningIntervalDays"
        label={t('sites.fields.cleaningIntervalDays')}
        suffix={t('sites.editor.days')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="contactName"
        label={t('sites.fields.contactName')}
        hint={t('sites.editor.contactHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('sites.fields.contactPhone')}
        prefix="+91"
        inputMode="tel"
      />
      <FormTextField
        multiline
        control={control}
        name="accessNotes"
        label={t('sites.fields.accessNotes')}
        placeholder={t('sites.editor.accessPlaceholder')}
      />
      <FormTextField
        control={control}
        name="billingName"
        label={t('sites.fields.billingName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="gstin"
        label={t('sites.fields.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}
