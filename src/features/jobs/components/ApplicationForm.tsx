import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileResponse } from '@/api/generated';
import { isPincode } from '@/lib/fieldSchemas';
import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import {
  BackHeader,
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
} from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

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
  const navigation = useNavigation();
  const { profile } = props;
  const form = useForm<ApplicationInput, unknown, ApplicationValues>({
    resolver: standardSchemaResolver(applicationSchema),
    defaultValues: toApplicationInput(profile),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const pincodeCount = splitPincodes(useWatch({ control, name: 'pincodes' })).filter(
    isPincode,
  ).length;
  const isUploading = useIsMutating({ mutationKey: ID_UPLOAD_MUTATION_KEY }) > 0;
  const discardGuard = useDiscardGuard(isDirty);
  const saving = useSaveOwnProfile();
  const submit = createSubmitHandler(form, async (values) => {
    const savedProfile = await saving.mutateAsync(values);
    const isInEffect = getApplicationStage(savedProfile) === 'verified';
    showToast(t(isInEffect ? 'common.saved' : 'jobs.application.sent'));
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackHeader title={t('jobs.application.title')} />}
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Button
            requiresConnection
            label={t(profile?.status === 'verified' ? 'common.save' : 'jobs.application.submit')}
            loading={isSubmitting}
            disabled={isUploading}
            onPress={submit}
          />
        </>
      }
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
      {discardGuard.sheet}
    </Screen>
  );
}
