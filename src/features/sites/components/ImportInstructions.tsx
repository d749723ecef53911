import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareFile } from '@/lib/downloads';
import { Button, Card, Chip, Column, ErrorNotice, ListRow, Row, Text } from '@/shared/components';

import { SITE_TEMPLATE } from '../hooks/useSiteImport';

const REQUIRED_COLUMNS = [
  'name',
  'type',
  'capacityKw',
  'panelCount',
  'roofType',
  'address',
  'pincode',
] as const;

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();
  const sharing = useShareFile();
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('sites.import.heading')}
        </Text>
        <Text color="textMuted">{t('sites.import.intro')}</Text>
      </Column>
      <Card>
        <ListRow
          icon="document-outline"
          title={t('sites.import.fileTypes')}
          subtitle={t('sites.import.limits')}
        />
        <ListRow
          icon="grid-outline"
          title={t('sites.import.columns')}
          subtitle={t('sites.import.columnsHint')}
        />
        <Row wrap gap="sm">
          {REQUIRED_COLUMNS.map((column) => (
            <Chip key={column} tone="tint" label={t(`sites.fields.${column}`)} />
          ))}
        </Row>
      </Card>
      <Card>
        <ListRow
          icon="document-text-outline"
          title={t('sites.import.template')}
          subtitle={t('sites.import.templateHint')}
        />
        <ErrorNotice error={sharing.error} />
        <Button
          compact
          requiresConnection
          variant="secondary"
          icon="share-outline"
          label={t('sites.import.shareTemplate')}
          loading={sharing.isPending}
          onPress={() => sharing.mutate(SITE_TEMPLATE)}
        />
      </Card>
    </>
  );
}
