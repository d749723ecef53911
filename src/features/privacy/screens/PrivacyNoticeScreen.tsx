import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/lib/format';
import { callPhone, openExternalUrl } from '@/lib/links';
import {
  BackHeader,
  Card,
  IconTile,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/shared/components';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

const SECTIONS = [
  { name: 'data', icon: 'folder-open-outline' },
  { name: 'purpose', icon: 'sunny-outline' },
  { name: 'sharing', icon: 'eye-outline' },
  { name: 'permissions', icon: 'phone-portrait-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

function OperatorContact(): ReactNode {
  const { t } = useTranslation();
  const contact = usePublicSettings().data?.contact;
  if (!contact) return null;
  return (
    <>
      <SectionHeader title={t('privacy.contactTitle')} />
      <Card>
        <Text color="textSecondary">
          {t('privacy.contactMessage', { name: contact.legalName })}
        </Text>
        <ListRow
          icon="mail-outline"
          title={t('privacy.email')}
          subtitle={contact.email}
          onPress={() => openExternalUrl(`mailto:${contact.email}`)}
        />
        <ListRow
          icon="call-outline"
          title={t('privacy.call')}
          subtitle={formatPhone(contact.phone)}
          onPress={() => callPhone(contact.phone)}
        />
      </Card>
    </>
  );
}

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <Card dark>
        <Text role="heading" variant="heading" color="white">
          {t('privacy.headline')}
        </Text>
        <Text color="textMutedOnDark">{t('privacy.summary')}</Text>
      </Card>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <IconTile name={icon} />
            <Text role="heading" variant="section" fill>
              {t(`privacy.sections.${name}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">{t(`privacy.sections.${name}.body`)}</Text>
        </Card>
      ))}
      <OperatorContact />
    </Screen>
  );
}
