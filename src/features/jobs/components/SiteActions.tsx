import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SiteAccess } from '@/api/generated';
import { callPhone, openInMaps } from '@/lib/links';
import { Button, Row } from '@/shared/components';

/** The buttons share a row where both labels fit, and stack otherwise. */
export function SiteActions({
  access,
  pincode,
}: {
  access: SiteAccess;
  pincode: string;
}): ReactNode {
  const { t } = useTranslation();
  const { contactPhone } = access;
  return (
    <Row wrap gap="sm">
      <View style={styles.action}>
        <Button
          compact
          variant="secondary"
          icon="navigate-outline"
          label={t('jobs.openInMaps')}
          onPress={() => openInMaps({ ...access, pincode })}
        />
      </View>
      {contactPhone ? (
        <View style={styles.action}>
          <Button
            compact
            variant="secondary"
            icon="call-outline"
            label={t('jobs.callSite')}
            onPress={() => callPhone(contactPhone)}
          />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
