import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoofType, SiteType } from '@/api/generated';
import { Card, Column, FormChipsField, FormTextField, Row, Text } from '@/shared/components';

import type { SiteForm } from '../siteSchema';

export function SystemFields({ form: { control } }: { form: SiteForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('sites.fields.name')}
        placeholder={t('sites.editor.namePlaceholder')}
      />
      <FormChipsField
        control={control}
        name="type"
        label={t('sites.fields.type')}
        options={Object.values(SiteType).map((value) => ({
          value,
          label: t(`sites.types.${value}`),
        }))}
      />
      <Column gap="xs">
        <Row align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="capacityKw"
              label={t('sites.fields.capacityKw')}
              suffix="kW"
              inputMode="decimal"
            />
          </Column>
          <Column fill>
            <FormTextField
              control={control}
              name="panelCount"
              label={t('sites.fields.panelCount')}
              inputMode="numeric"
            />
          </Column>
        </Row>
        <Text variant="detail" color="textMuted">
          {t('sites.editor.capacityHint')}
        </Text>
      </Column>
      <FormChipsField
        control={control}
        name="roofType"
        label={t('sites.fields.roofType')}
        options={Object.values(RoofType).map((value) => ({
          value,
          label: t(`sites.roofTypes.${value}`),
        }))}
      />
    </Card>
  );
}
