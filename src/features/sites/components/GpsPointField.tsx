import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GeoPoint, LocationResult } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import {
  Button,
  Column,
  ListRow,
  Notice,
  PermissionNotice,
  Text,
  useAnnouncement,
} from '@/shared/components';

import type { SiteForm } from '../siteSchema';

const COORDINATE_DIGITS = 5;

export function GpsPointField({ form: { control, setValue } }: { form: SiteForm }): ReactNode {
  const { t } = useTranslation();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const [status, setStatus] = useState<LocationResult['status'] | 'locating' | null>(null);
  useAnnouncement(status && status !== 'locating' ? t(`sites.location.${status}`) : undefined);

  const setPoint = (point: GeoPoint | null): void => {
    setValue('lat', point?.lat ?? null, { shouldDirty: true });
    setValue('lng', point?.lng ?? null, { shouldDirty: true });
  };
  const requestLocation = async (): Promise<void> => {
    setStatus('locating');
    const result = await getAdapters().location.getCurrentPoint();
    if (result.status === 'found') setPoint(result.point);
    setStatus(result.status);
  };

  if (lat !== null && lng !== null) {
    return (
      <ListRow
        icon="location"
        tone="success"
        title={t('sites.location.found')}
        subtitle={`${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`}
        trailing={
          <Button
            variant="link"
            label={t('sites.location.remove')}
            onPress={() => setPoint(null)}
          />
        }
      />
    );
  }
  return (
    <Column gap="sm">
      <Button
        compact
        variant="secondary"
        icon="locate-outline"
        label={t('sites.location.request')}
        loading={status === 'locating'}
        onPress={() => void requestLocation()}
      />
      <Text variant="detail" color="textMuted">
        {t('sites.location.hint')}
      </Text>
      {status === 'denied' && <PermissionNotice message={t('sites.location.denied')} />}
      {status === 'unavailable' && (
        <Notice tone="warning" message={t('sites.location.unavailable')} />
      )}
    </Column>
  );
}
