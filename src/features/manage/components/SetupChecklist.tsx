import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupStatus } from '@/api/generated';
import { Card, Chip, Column, ListRow, Overline, Text, type IconName } from '@/shared/components';

interface SetupStep {
  title: string;
  hint: string;
  icon: IconName;
  isDone: boolean;
  open: () => void;
}

function useSetupSteps(status: SetupStatus): SetupStep[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      title: t('manage.setup.business'),
      hint: t('manage.setup.businessHint'),
      icon: 'business-outline',
      isDone: status.hasBusiness,
      open: () => navigation.navigate('BusinessDetails'),
    },
    {
      title: t('manage.setup.service'),
      hint: t('manage.setup.serviceHint'),
      icon: 'pricetags-outline',
      isDone: status.activeServiceKinds.length > 0,
      open: () => navigation.navigate('Catalogue'),
    },
    {
      title: t('manage.setup.provider'),
      hint: t('manage.setup.providerHint'),
      icon: 'people-outline',
      isDone: status.hasProvider,
      open: () => navigation.navigate('Tabs', { screen: 'Providers' }),
    },
  ];
}

export function SetupChecklist({ status }: { status: SetupStatus }): ReactNode {
  const { t } = useTranslation();
  const steps = useSetupSteps(status);
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <>
      <Card dark>
        <Column gap="xs">
          <Overline
            dark
            label={t('manage.setup.progress', { doneCount, stepCount: steps.length })}
          />
          <Text role="heading" variant="heading" color="white">
            {t('manage.setup.title')}
          </Text>
          <Text variant="detail" color="textMutedOnDark">
            {t('manage.setup.message')}
          </Text>
        </Column>
      </Card>
      <Card>
        {steps.map(({ title, hint, icon, isDone, open }) =>
          isDone ? (
            <ListRow
              key={title}
              icon="checkmark"
              tone="success"
              title={title}
              trailing={<Chip tone="success" label={t('common.done')} />}
            />
          ) : (
            <ListRow key={title} icon={icon} title={title} subtitle={hint} onPress={open} />
          ),
        )}
      </Card>
    </>
  );
}
