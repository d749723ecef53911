import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SiteResponse } from '@/api/generated';
import { ApiError } from '@/lib/errors';
import type { ScreenProps } from '@/navigation/routes';
import { Button, FormScreen, FormSkeleton, ScreenFallback } from '@/shared/components';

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
  const { isDirty } = form.formState;
  const saving = useSaveSite(site?.id);
  const saveSite = (values: SiteValues): Promise<SiteResponse> =>
    saving.mutateAsync(values, {
      // The state field cannot take focus, so its error is repeated above the Save button.
      onError: (error) => {
        const message = error instanceof ApiError ? error.fields.state : undefined;
        if (message) form.setError('root', { message });
      },
    });

  return (
    <FormScreen
      title={t(site ? 'sites.editor.editTitle' : 'sites.editor.newTitle')}
      form={form}
      onSave={saveSite}
      saveLabel={t('sites.editor.save')}
      savedMessage={site ? undefined : t('sites.editor.added')}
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
    </FormScreen>
  );
}

function SavedSiteEditor({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSite(siteId);
  if (query.data) return <SiteEditor site={query.data} />;
  return (
    <ScreenFallback
      title={t('sites.editor.editTitle')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[4, 3]} />}
    />
  );
}

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>): ReactNode {
  const siteId = route.params?.siteId;
  return siteId ? <SavedSiteEditor siteId={siteId} /> : <SiteEditor />;
}
