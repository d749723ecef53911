import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/lib/format';
import { callPhone } from '@/lib/links';
import { Column, IconButton, ListRow, Row, type IconName } from '@/shared/components';

interface ContactRowProps {
  icon: IconName;
  name: string;
  detail: string;
  phone: string | null;
  onPress?: () => void;
}

/** A person or a business, with a call button when there is a number. */
export function ContactRow({ icon, name, detail, phone, onPress }: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          icon={icon}
          title={name}
          subtitle={phone ? `${detail}\n${formatPhone(phone)}` : detail}
          onPress={onPress}
        />
      </Column>
      {phone ? (
        <IconButton
          icon="call-outline"
          label={t('providers.call', { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}
