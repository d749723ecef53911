import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ApiError } from '@/lib/errors';
import { getLanguage } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { Button, Column, ErrorNotice, Icon, Row, Screen, Text } from '@/shared/components';
import { BrandMark } from '@/shared/illustrations/BrandMark';
import { SolarPanels } from '@/shared/illustrations/SolarPanels';

import { signIn } from '../account';
import { LANGUAGE_NAMES, switchLanguage } from '../language';
import type { AuthScreenProps } from '../routes';

const ILLUSTRATION_HEIGHT_RATIO = 0.36;
const BENEFITS = [
  { name: 'verified', icon: 'shield-checkmark-outline' },
  { name: 'price', icon: 'pricetag-outline' },
  { name: 'photos', icon: 'images-outline' },
] as const;

function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const otherLanguage = getLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Row>
      <BrandMark size={44} />
      <Text variant="heading" fill>
        {t('common.appName')}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="language-outline"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => void switchLanguage(otherLanguage)}
      />
    </Row>
  );
}

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });

  return (
    <Screen header={<BrandHeader />}>
      <Column fill align="center" justify="center">
        <SolarPanels width={Math.min(height * ILLUSTRATION_HEIGHT_RATIO, 320)} />
      </Column>
      <Column gap="xxxl">
        <Column>
          <Text role="heading" variant="title">
            {t('auth.headline')}
          </Text>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name}>
              <Icon name={icon} size={22} color={colors.accentText} />
              <Text fill>{t(`auth.benefits.${name}`)}</Text>
            </Row>
          ))}
        </Column>
        <Column>
          <ErrorNotice
            error={error instanceof ApiError ? error : error && t('auth.googleFailed')}
          />
          <Button
            variant="secondary"
            icon="logo-google"
            label={t('auth.continueWithGoogle')}
            loading={isPending}
            onPress={mutate}
          />
          <Row wrap gap="xs" justify="center">
            <Text color="textMuted">{t('privacy.signInPrefix')}</Text>
            <Button
              variant="link"
              label={t('privacy.title')}
              onPress={() => navigation.navigate('PrivacyNotice')}
            />
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}
