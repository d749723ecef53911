import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text } from '@/shared/components';

export function AssistantCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card dark>
      <Row>
        <IconTile name="sparkles" />
        <Column fill gap="none">
          <Text variant="section" color="white">
            {t('assistant.card.title')}
          </Text>
          <Text variant="detail" color="textMutedOnDark">
            {t('assistant.card.message')}
          </Text>
        </Column>
      </Row>
      <Button label={t('assistant.card.action')} onPress={() => navigation.navigate('Assistant')} />
    </Card>
  );
}
