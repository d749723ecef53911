import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { WeekTotals } from '@/api/generated';
import { addDays, formatDate } from '@/lib/dates';
import { formatNumber, formatRupees } from '@/lib/format';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import {
  Card,
  Column,
  Divider,
  Icon,
  Overline,
  Row,
  Text,
  Touchable,
  type IconName,
} from '@/shared/components';

export type ChartMetric = 'revenue' | 'bookingCount';

const PLOT_HEIGHT = 104;
const BAR_WIDTH = 22;
const BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;

function formatWeek({ startDate }: WeekTotals): string {
  return `${formatDate(startDate, 'short')} – ${formatDate(addDays(startDate, 6), 'short')}`;
}

function formatMonth(week: WeekTotals | undefined): string | undefined {
  return week && formatDate(week.startDate, 'month');
}

interface WeekArrowProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function WeekArrow({ icon, label, disabled, onPress }: WeekArrowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.arrow, !disabled && styles.enabledArrow]}
    >
      <Icon name={icon} color={disabled ? colors.fieldOutline : colors.white} />
    </Touchable>
  );
}

interface WeekBarProps {
  week: WeekTotals;
  startsMonth: boolean;
  /** From 0 to 1, relative to the tallest bar. */
  heightRatio: number;
  selected: boolean;
  onPress: () => void;
}

function WeekBar({ week, startsMonth, heightRatio, selected, onPress }: WeekBarProps): ReactNode {
  const { t } = useTranslation();
  const height = Math.max(MIN_BAR_HEIGHT, PLOT_HEIGHT * heightRatio);
  const label = t('manage.overview.barLabel', {
    week: formatWeek(week),
    bookings: formatNumber(week.bookingCount),
    revenue: formatRupees(week.revenue),
  });
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.bar}
    >
      <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
        <Rect
          y={PLOT_HEIGHT - height}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={selected ? colors.accent : colors.fieldOutline}
        />
      </Svg>
      <Text
        variant="caption"
        color={selected ? 'accent' : 'textMutedOnDark'}
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {formatDate(week.startDate, 'day')}
        {startsMonth && `\n${formatMonth(week)}`}
      </Text>
    </Touchable>
  );
}

export function WeeklyChart({
  weeks,
  metric,
}: {
  weeks: WeekTotals[];
  metric: ChartMetric;
}): ReactNode {
  const { t } = useTranslation();
  const lastIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedWeek = weeks[selectedIndex];
  if (!selectedWeek) return null;
  const maxValue = Math.max(1, ...weeks.map((week) => week[metric]));
  const { revenue, bookingCount, completedCount } = selectedWeek;

  return (
    <Card dark>
      <Row gap="sm">
        <Column accessible fill gap="none" aria-live="polite">
          <Overline
            dark
            label={
              selectedIndex === lastIndex ? t('manage.overview.thisWeek') : formatWeek(selectedWeek)
            }
          />
          <Text variant="title" color="white" numberOfLines={1} adjustsFontSizeToFit>
            {metric === 'revenue' ? formatRupees(revenue) : formatNumber(bookingCount)}
          </Text>
        </Column>
        <WeekArrow
          icon="chevron-back"
          label={t('manage.overview.previous')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <WeekArrow
          icon="chevron-forward"
          label={t('manage.overview.next')}
          disabled={selectedIndex === lastIndex}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
      <Row
        gap="none"
        align="stretch"
        role="radiogroup"
        aria-label={t('manage.overview.chartLabel')}
      >
        {weeks.map((week, index) => (
          <WeekBar
            key={week.startDate}
            week={week}
            startsMonth={formatMonth(week) !== formatMonth(weeks[index - 1])}
            heightRatio={week[metric] / maxValue}
            selected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Row>
      <Divider dark />
      <Text variant="detail" color="textMutedOnDark">
        {t(`manage.overview.captions.${metric}`, {
          count: completedCount,
          amount: formatNumber(completedCount),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.dividerOnDark,
  },
  enabledArrow: { backgroundColor: colors.dividerOnDark },
  bar: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.sm },
});
