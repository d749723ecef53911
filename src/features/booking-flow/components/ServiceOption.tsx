import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ServiceQuote } from '@/api/generated';
import { ServiceScope } from '@/features/bookings/components/ServiceScope';
import { SERVICE_ICONS } from '@/features/bookings/serviceIcons';
import { formatRupees } from '@/lib/format';
import { ChoiceCard, Column, Divider, ListRow, Row, Text } from '@/shared/components';

interface ServiceOptionProps {
  quote: ServiceQuote;
  selected: boolean;
  onPress: () => void;
}

export function ServiceOption({ quote, selected, onPress }: ServiceOptionProps): ReactNode {
  const { t } = useTranslation();
  const { service } = quote;
  return (
    <ChoiceCard selected={selected} onPress={onPress}>
      <Row wrap gap="sm" justify="flex-end">
        <View style={styles.name}>
          <ListRow
            icon={SERVICE_ICONS[service.kind]}
            tone={selected ? 'accent' : 'tint'}
            title={service.name}
            subtitle={t('bookingFlow.service.formula', {
              basePrice: formatRupees(service.basePrice),
              perKwPrice: formatRupees(service.perKwPrice),
            })}
          />
        </View>
        <Column gap="none" align="flex-end">
          <Text variant="section">{formatRupees(quote.total)}</Text>
          <Text variant="detail" color="textMuted">
            {t('bookingFlow.service.withGst')}
          </Text>
        </Column>
      </Row>
      <Divider />
      <ServiceScope inclusions={service.inclusions} scope={service.scope} />
    </ChoiceCard>
  );
}

// Below this width, a long total wraps under the name instead of squeezing it.
const styles = StyleSheet.create({ name: { flex: 1, minWidth: 160 } });
