import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileResponse } from '@/api/generated';
import { isPincode } from '@/lib/fieldSchemas';
import { Card, FormScreen, FormTextField, Notice } from '@/shared/components';

import {
  applicationSchema,
  splitPincodes,
  toApplicationInput,
  type ApplicationInput,
  type ApplicationValues,
} from '../applicationSchema';
import { getApplicationStage } from '../applicationStage';
import { ID_UPLOAD_MUTATION_KEY, IdDocumentField } from './IdDocumentField';
import { useSaveOwnProfile } from '../hooks/useOwnProfile';

function StageNotice({ profile }: { profile: ProviderProfileResponse | null }): ReactNode {
  const { t } = useTranslation();
  const stage = getApplicationStage(profile);
  const note = profile?.reviewNote;
  return (
    <>
      {note ? <Notice tone="warning" message={t('jobs.application.reviewNote', { note })} /> : null}
      <Notice tone="info" message={t(`jobs.stages.${stage}.formNotice`)} />
    </>
  );
}

export function ApplicationForm(props: { profile: ProviderProfileResponse | null }): ReactNode {
  const { t } = useTranslation();
  const { profile } = props;
  const form = useForm<ApplicationInput, unknown, ApplicationValues>({
    resolver: standardSchemaResolver(applicationSchema),
    defaultValues: toApplicationInput(profile),
  });
  const { control } = form;
  const pincodeCount = splitPincodes(useWatch({ control, name: 'pincodes' })).filter(
    isPincode,
  ).length;
  const isUploading = useIsMutating({ mutationKey: ID_UPLOAD_MUTATION_KEY }) > 0;
  const { mutateAsync: saveProfile } = useSaveOwnProfile();
  const isVerified = profile?.status === 'verified';

  return (
    <FormScreen
      title={t('jobs.application.title')}
      form={form}
      onSave={saveProfile}
      saveLabel={t(isVerified ? 'common.save' : 'jobs.application.submit')}
      savedMessage={t(isVerified ? 'common.saved' : 'jobs.application.sent')}
      isSaveDisabled={isUploading}
    >
      <StageNotice profile={profile} />
      <Card>
        <FormTextField
          control={control}
          name="businessName"
          label={t('jobs.application.businessName')}
          hint={t('jobs.application.businessNameHint')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="experienceYears"
          label={t('jobs.application.experience')}
          keyboardType="number-pad"
          maxLength={2}
        />
        <FormTextField
          multiline
          control={control}
          name="pincodes"
          label={t('jobs.application.pincodes')}
          hint={
            pincodeCount > 0
              ? t('jobs.application.pincodeCount', { count: pincodeCount })
              : t('jobs.application.pincodesHint')
          }
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="idDocumentId"
          render={({ field, fieldState }) => (
            <IdDocumentField
              uploadId={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
