import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceKind, type EditableService, type ServiceTemplate } from '@/api/generated';
import { SERVICE_ICONS } from '@/features/bookings/serviceIcons';
import { formatRupees } from '@/lib/format';
import { getLanguage, selectTranslation } from '@/lib/i18n';
import {
  BackHeader,
  Card,
  Chip,
  Divider,
  IconButton,
  ListRow,
  Overline,
  QueryContent,
  Row,
  Screen,
  Sheet,
  Text,
} from '@/shared/components';

import { useCatalogue, type Catalogue } from '../hooks/useCatalogue';

function getServiceName({ name, nameHi }: ServiceTemplate): string {
  return selectTranslation(getLanguage(), name, nameHi);
}

function ServiceCard({ service }: { service: EditableService }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { active, basePrice, perKwPrice } = service;
  return (
    <Card onPress={() => navigation.navigate('ServiceEditor', { serviceId: service.id })}>
      <ListRow
        icon={SERVICE_ICONS[service.kind]}
        tone={active ? 'tint' : 'neutral'}
        title={getServiceName(service)}
        subtitle={t('manage.catalogue.checkCount', { count: service.checklist.length })}
      />
      <Divider />
      <Row>
        <Text variant="bodyStrong" fill>
          {t('manage.catalogue.formula', {
            basePrice: formatRupees(basePrice),
            perKwPrice: formatRupees(perKwPrice),
          })}
        </Text>
        <Chip
          tone={active ? 'success' : 'neutral'}
          label={t(active ? 'manage.catalogue.active' : 'manage.catalogue.hidden')}
        />
      </Row>
    </Card>
  );
}

function UnusedTemplates({ services, templates }: Catalogue): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unusedTemplates = templates.filter(({ kind }) =>
    services.every((service) => service.kind !== kind),
  );
  if (unusedTemplates.length === 0) return null;
  return (
    <>
      <Overline label={t('manage.catalogue.templates')} />
      <Card>
        {unusedTemplates.map((template) => (
          <ListRow
            key={template.kind}
            icon={SERVICE_ICONS[template.kind]}
            title={getServiceName(template)}
            subtitle={t('manage.catalogue.templateHint')}
            onPress={() => navigation.navigate('ServiceEditor', { kind: template.kind })}
          />
        ))}
      </Card>
    </>
  );
}

function ServiceKindSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = (kind: ServiceKind): void => {
    onClose();
    navigation.navigate('ServiceEditor', { kind });
  };
  return (
    <Sheet title={t('manage.catalogue.chooseKind')} onClose={onClose}>
      {Object.values(ServiceKind).map((kind) => (
        <ListRow
          key={kind}
          icon={SERVICE_ICONS[kind]}
          title={t(`common.serviceKinds.${kind}`)}
          onPress={() => openEditor(kind)}
        />
      ))}
    </Sheet>
  );
}

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCatalogue();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const addButton = (
    <IconButton
      variant="accent"
      icon="add"
      label={t('manage.catalogue.add')}
      onPress={() => setIsChoosingKind(true)}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('manage.catalogue.title')} action={addButton} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(catalogue) => (
          <>
            <Text color="textMuted">
              {t(catalogue.services.length ? 'manage.catalogue.note' : 'manage.catalogue.empty')}
            </Text>
            {catalogue.services.map((service) => (
              <ServiceCard key={service.id} service={service} />
            ))}
            <UnusedTemplates {...catalogue} />
          </>
        )}
      </QueryContent>
      {isChoosingKind && <ServiceKindSheet onClose={() => setIsChoosingKind(false)} />}
    </Screen>
  );
}
