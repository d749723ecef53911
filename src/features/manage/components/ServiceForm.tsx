import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceKind } from '@/api/generated';
import { spacing, typography } from '@/lib/theme';
import {
  Card,
  Column,
  FormChipsField,
  FormScreen,
  FormTextField,
  Row,
  SectionHeader,
  SwitchRow,
  Text,
} from '@/shared/components';

import { ExampleQuote } from './ExampleQuote';
import { useSaveService } from '../hooks/useCatalogue';
import {
  serviceSchema,
  toServiceInput,
  type ServiceInput,
  type ServiceOutput,
  type ServiceSource,
} from '../serviceSchema';

interface FieldsProps {
  control: Control<ServiceInput, unknown, ServiceOutput>;
}

type ListFieldName = 'inclusions' | 'inclusionsHi' | 'checklist' | 'checklistHi';

/** A list edited as text, with one item per line and room for the next. */
function LinesField({ control, name }: FieldsProps & { name: ListFieldName }): ReactNode {
  const { t } = useTranslation();
  const lineCount = useWatch({ control, name }).split('\n').length;
  const minHeight = (lineCount + 1) * typography.body.lineHeight + 2 * spacing.md;
  return (
    <FormTextField
      multiline
      control={control}
      name={name}
      label={t(`manage.service.fields.${name}`)}
      hint={t(`manage.service.hints.${name}`)}
      style={{ minHeight }}
    />
  );
}

function PriceFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {(['basePrice', 'perKwPrice'] as const).map((name) => (
        <Column key={name} fill>
          <FormTextField
            control={control}
            name={name}
            label={t(`manage.service.fields.${name}`)}
            prefix="₹"
            inputMode="numeric"
          />
        </Column>
      ))}
    </Row>
  );
}

export function ServiceForm({
  title,
  source,
}: {
  title: string;
  source: ServiceSource;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm<ServiceInput, unknown, ServiceOutput>({
    resolver: standardSchemaResolver(serviceSchema),
    // `source` can be a cached copy, so a refetch updates the fields that are not edited.
    values: toServiceInput(source),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { field: activeField } = useController({ control, name: 'active' });
  const { mutateAsync: saveService } = useSaveService(source.id);
  const kindOptions = Object.values(ServiceKind).map((value) => ({
    value,
    label: t(`common.serviceKinds.${value}`),
  }));

  return (
    <FormScreen title={title} form={form} onSave={saveService}>
      <Card>
        <FormTextField control={control} name="name" label={t('manage.service.fields.name')} />
        <PriceFields control={control} />
        <SwitchRow
          title={t('manage.service.fields.active')}
          subtitle={t('manage.service.hints.active')}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      </Card>
      <ExampleQuote control={control} />
      <SectionHeader title={t('manage.service.customerSection')} />
      <Card>
        <LinesField control={control} name="inclusions" />
        <FormTextField
          multiline
          control={control}
          name="scope"
          label={t('manage.service.fields.scope')}
          hint={t('manage.service.hints.scope')}
        />
      </Card>
      <SectionHeader title={t('manage.service.recordsSection')} />
      <Card>
        <FormChipsField
          control={control}
          name="kind"
          label={t('manage.service.fields.kind')}
          hint={t('manage.service.hints.kind')}
          options={kindOptions}
        />
        <LinesField control={control} name="checklist" />
        <FormTextField
          control={control}
          name="sac"
          label={t('manage.service.fields.sac')}
          hint={t('manage.service.hints.sac')}
          inputMode="numeric"
        />
      </Card>
      <SectionHeader title={t('common.optional', { label: t('manage.service.hindiSection') })} />
      <Card>
        <Text variant="detail" color="textMuted">
          {t('manage.service.hindiNote')}
        </Text>
        <FormTextField control={control} name="nameHi" label={t('manage.service.fields.nameHi')} />
        <LinesField control={control} name="inclusionsHi" />
        <FormTextField
          multiline
          control={control}
          name="scopeHi"
          label={t('manage.service.fields.scopeHi')}
        />
        <LinesField control={control} name="checklistHi" />
      </Card>
    </FormScreen>
  );
}
