import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { LocalFile } from '@/adapters/types';
import type { ProviderProfileResponse } from '@/api/generated';
import { isPincode } from '@/lib/fieldSchemas';
import { uploadFile } from '@/lib/uploads';
import { Card, FormScreen, FormTextField, Notice } from '@/shared/components';

import {
  applicationSchema,
  splitPincodes,
  toApplicationInput,
  type ApplicationInput,
  type ApplicationValues,
} from '../applicationSchema';
import { getApplicationStage } from '../applicationStage';
import { IdDocumentField } from './IdDocumentField';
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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const upload = useMutation({
    mutationFn: (file: LocalFile) => uploadFile(file, 'id_document'),
    onSuccess: (id) =>
      form.setValue('idDocumentId', id, { shouldDirty: true, shouldValidate: true }),
  });
  const { mutateAsync: saveProfile } = useSaveOwnProfile();
  const isVerified = profile?.status === 'verified';

  return (
    <FormScreen
      title={t('jobs.application.title')}
      form={form}
      scrollRef={scrollRef}
      onSave={saveProfile}
      saveLabel={t(isVerified ? 'common.save' : 'jobs.application.submit')}
      savedMessage={t(isVerified ? 'common.saved' : 'jobs.application.sent')}
      isSaveDisabled={upload.isPending}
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
        <IdDocumentField
          form={form}
          upload={upload}
          onFocus={() => scrollRef.current?.scrollToEnd({ animated: false })}
        />
      </Card>
    </FormScreen>
  );
}
