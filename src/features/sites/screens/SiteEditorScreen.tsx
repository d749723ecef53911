import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SiteResponse } from '@/api/generated';
import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { BackHeader, Button, ErrorNotice, QueryFallback, Screen } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { AddressFields } from '../components/AddressFields';
import { OptionalFields } from '../components/OptionalFields';
import { SystemFields } from '../components/SystemFields';
import { useSite } from '../hooks/useSite';
import { useSaveSite } from '../hooks/useSiteMutations';
import { buildSiteInput, siteSchema, type SiteInput, type SiteValues } from '../siteSchema';

function SiteEditor({ site }: { site?: SiteResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<SiteInput, unknown, SiteValues>({
    resolver: standardSchemaResolver(siteSchema),
    defaultValues: buildSiteInput(site),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const saving = useSaveSite(site?.id);
  const submit = createSubmitHandler(form, async (values) => {
    await saving.mutateAsync(values);
    showToast(t(site ? 'common.saved' : 'sites.editor.added'));
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackHeader title={t(site ? 'sites.editor.editTitle' : 'sites.editor.newTitle')} />}
      footer={
        <>
          <ErrorNotice error={errors.root?.message ?? errors.state?.message} />
          <Button
            requiresConnection
            label={t('sites.editor.save')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <SystemFields form={form} />
      <AddressFields form={form} />
      <OptionalFields form={form} isNewSite={!site} />
      {!site && !isDirty && (
        <Button
          variant="link"
          label={t('sites.import.open')}
          onPress={() => navigation.dispatch(StackActions.replace('SiteImport'))}
        />
      )}
      {discardGuard.sheet}
    </Screen>
  );
}

function SavedSiteEditor({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSite(siteId);
  if (query.data) return <SiteEditor site={query.data} />;
  return (
    <Screen header={<BackHeader title={t('sites.editor.editTitle')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>): ReactNode {
  const siteId = route.params?.siteId;
  return siteId ? <SavedSiteEditor siteId={siteId} /> : <SiteEditor />;
}
