import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteAccess } from '@/api/generated';
import { formatPhone } from '@/lib/format';
import { Card, ListRow } from '@/shared/components';

import { SiteActions } from './SiteActions';

export function SiteAccessCard(props: { access: SiteAccess; pincode: string }): ReactNode {
  const { t } = useTranslation();
  const { address, contactName, contactPhone, accessNotes } = props.access;
  return (
    <Card>
      <ListRow icon="location-outline" title={address} subtitle={props.pincode} />
      {contactName ? (
        <ListRow
          icon="person-outline"
          title={contactName}
          subtitle={contactPhone && formatPhone(contactPhone)}
        />
      ) : null}
      {accessNotes ? (
        <ListRow icon="key-outline" title={t('jobs.detail.accessNotes')} subtitle={accessNotes} />
      ) : null}
      <SiteActions {...props} />
    </Card>
  );
}
