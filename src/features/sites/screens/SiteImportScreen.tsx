import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/lib/format';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { BackHeader, Button, Card, ErrorNotice, ListRow, Screen } from '@/shared/components';

import { ImportInstructions } from '../components/ImportInstructions';
import { ImportPreview } from '../components/ImportPreview';
import { pickSpreadsheet, useSiteImport } from '../hooks/useSiteImport';

export function SiteImportScreen({ navigation }: ScreenProps<'SiteImport'>): ReactNode {
  const { t } = useTranslation();
  const preview = useSiteImport({ dryRun: true });
  const saving = useSiteImport({ dryRun: false });
  const header = <BackHeader title={t('sites.import.title')} />;

  const chooseFile = (): void => {
    pickSpreadsheet()
      .then((file) => {
        if (!file) return;
        saving.reset();
        preview.mutate(file);
      })
      .catch(() => showToast(t('sites.import.pickFailed')));
  };
  const finishImport = (): void => {
    showToast(t('sites.import.done'));
    navigation.popTo('Sites');
  };

  if (!preview.isSuccess) {
    const footer = (
      <>
        <ErrorNotice error={preview.error} />
        <Button
          requiresConnection
          icon="folder-open-outline"
          label={t(preview.isPending ? 'sites.import.checking' : 'sites.import.choose')}
          loading={preview.isPending}
          onPress={chooseFile}
        />
      </>
    );
    return (
      <Screen key="instructions" header={header} footer={footer}>
        <ImportInstructions />
      </Screen>
    );
  }

  const { data: result, variables: file } = preview;
  const { newCount } = result;
  const footer =
    newCount > 0 ? (
      <>
        <ErrorNotice error={saving.error} />
        <Button
          requiresConnection
          label={t('sites.import.confirm', { count: newCount, number: formatNumber(newCount) })}
          loading={saving.isPending}
          onPress={() => saving.mutate(file, { onSuccess: finishImport })}
        />
      </>
    ) : (
      <Button requiresConnection label={t('sites.import.chooseAnother')} onPress={chooseFile} />
    );
  const changeButton = (
    <Button
      requiresConnection
      variant="link"
      label={t('sites.import.change')}
      disabled={saving.isPending}
      onPress={chooseFile}
    />
  );
  return (
    <Screen key="preview" header={header} footer={footer}>
      <Card>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={t(newCount > 0 ? 'sites.import.notSaved' : 'sites.import.nothingNew')}
          trailing={changeButton}
        />
      </Card>
      <ImportPreview result={result} />
    </Screen>
  );
}
