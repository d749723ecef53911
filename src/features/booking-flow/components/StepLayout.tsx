import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackHeader,
  Button,
  Column,
  Row,
  SkeletonBlock,
  StepHeading,
  Text,
  useAnnouncement,
} from '@/shared/components';

import { STEPS } from '../draft';

/** The props that every `Screen` of the flow shares. */
export function useFlowScreenProps(): { header: ReactNode; offlineMessage: string } {
  const { t } = useTranslation();
  return {
    header: <BackHeader title={t('bookings.bookService')} />,
    offlineMessage: t('bookingFlow.offline'),
  };
}

export function FlowHeading(props: { step: keyof typeof STEPS; subtitle: string }): ReactNode {
  const { t } = useTranslation();
  const progress = { step: STEPS[props.step], stepCount: STEPS.review };
  const title = t(`bookingFlow.${props.step}.title`);
  // The steps share one route, so a screen reader would not notice the change.
  useAnnouncement(`${t('common.step', progress)}: ${title}`);
  return <StepHeading {...progress} title={title} subtitle={props.subtitle} />;
}

/** The placeholder of a whole step. `children` is the placeholder of its content. */
export function StepSkeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SkeletonBlock height={4} />
      <Column gap="sm">
        <SkeletonBlock width="22%" height={12} />
        <SkeletonBlock width="65%" height={24} />
        <SkeletonBlock width="50%" height={12} />
      </Column>
      {children}
    </Column>
  );
}

interface FlowFooterProps {
  /** The current choice, beside the button. */
  summary: { caption: string; value: string } | undefined;
  label?: string;
  disabled?: boolean;
  loading?: boolean;
  onPress: () => void;
}

export function FlowFooter({ summary, label, ...buttonProps }: FlowFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="lg" align="flex-start">
      {summary && (
        <Column accessible gap="none" style={styles.summary}>
          <Text variant="detail" color="textMuted" numberOfLines={1}>
            {summary.caption}
          </Text>
          <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
            {summary.value}
          </Text>
        </Column>
      )}
      <Button fill requiresConnection label={label ?? t('common.continue')} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { minWidth: '30%', maxWidth: '52%', paddingTop: 4 } });
