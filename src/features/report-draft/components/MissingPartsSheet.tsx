import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet, useAnnouncement, type IconName } from '@/shared/components';

import type { ReportPart } from '../draft';

const PART_ICONS: Record<ReportPart, IconName> = {
  beforePhotos: 'camera-outline',
  afterPhotos: 'camera-outline',
  checklist: 'list-outline',
  issues: 'warning-outline',
  notes: 'create-outline',
};

export function MissingPartsSheet(props: { parts: ReportPart[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const getMessage = (part: ReportPart): string => t(`jobs.report.missing.${part}`);
  useAnnouncement(props.parts.map(getMessage).join('. '));
  return (
    <Sheet
      title={t('jobs.report.missingTitle')}
      footer={<Button label={t('jobs.report.backToReport')} onPress={props.onClose} />}
      onClose={props.onClose}
    >
      {props.parts.map((part) => (
        <ListRow key={part} icon={PART_ICONS[part]} tone="warning" title={getMessage(part)} />
      ))}
    </Sheet>
  );
}
