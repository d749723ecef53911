import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { getAdapters } from '@/lib/adapters';
import { formatDate } from '@/lib/dates';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Button, Column, SectionHeader, Text, Touchable } from '@/shared/components';

const DAY_WIDTH = 60;
const DAY_STRIDE = DAY_WIDTH + spacing.sm;
const SCROLL_THROTTLE_MS = 100;

function DayOption(props: { date: string; selected: boolean; onPress: () => void }): ReactNode {
  const { date, selected } = props;
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'longWithWeekday')}
      aria-checked={selected}
      onPress={props.onPress}
      style={[styles.day, selected && styles.selectedDay]}
    >
      <Text variant="detail" color={selected ? 'text' : 'textMuted'} numberOfLines={1}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading">{formatDate(date, 'day')}</Text>
    </Touchable>
  );
}

interface DateStripProps {
  /** Consecutive, ascending and not empty. */
  dates: string[];
  value: string | undefined;
  onChange: (date: string) => void;
}

/** A row of days that scrolls sideways, and a button that opens the phone's calendar. */
export function DateStrip({ dates, value, onChange }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = getAdapters();
  const centerX = useWindowDimensions().width / 2 - sizes.gutter;
  const scrollerRef = useRef<ScrollView>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [centeredDate, setCenteredDate] = useState(value);
  const [minDate = ''] = dates;
  const activeDate = value ?? minDate;

  const scrollToDate = (date: string): void => {
    const x = DAY_STRIDE * dates.indexOf(date) + DAY_WIDTH / 2 - centerX;
    scrollerRef.current?.scrollTo({ x: Math.max(x, 0), animated: false });
  };
  const selectFromPicker = (date: string): void => {
    setIsPickerOpen(false);
    scrollToDate(date);
    onChange(date);
  };

  return (
    <Column style={styles.container}>
      <SectionHeader
        title={formatDate(centeredDate ?? minDate, 'monthLong')}
        action={
          <Button
            variant="link"
            icon="calendar-outline"
            label={t('common.pickDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <ScrollView
        ref={scrollerRef}
        horizontal
        role="radiogroup"
        aria-label={t('bookings.schedule.date')}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setCenteredDate(dates[Math.floor((nativeEvent.contentOffset.x + centerX) / DAY_STRIDE)])
        }
        onContentSizeChange={() => scrollToDate(activeDate)}
        style={styles.scroller}
        contentContainerStyle={styles.days}
      >
        {dates.map((date) => (
          <DayOption
            key={date}
            date={date}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ScrollView>
      {isPickerOpen && (
        <DatePicker
          date={activeDate}
          minDate={minDate}
          maxDate={dates.at(-1) ?? minDate}
          onSelect={selectFromPicker}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  days: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accent },
});
