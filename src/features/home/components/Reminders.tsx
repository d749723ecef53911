import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderResponse } from '@/api/generated';
import { describeDueDate, isDueSoon } from '@/features/sites/dueDates';
import { countDaysUntil } from '@/lib/dates';
import { Button, Card, ListRow, SectionHeader } from '@/shared/components';

function ReminderCard({ reminder }: { reminder: ReminderResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId, siteName, serviceKind, dueDate } = reminder;
  const service = t(`common.serviceKinds.${serviceKind}`);
  return (
    <Card>
      <ListRow
        icon="alarm-outline"
        tone={countDaysUntil(dueDate) < 0 ? 'danger' : 'tint'}
        title={siteName}
        subtitle={describeDueDate(serviceKind, dueDate)}
        trailing={
          <Button
            compact
            requiresConnection
            variant="secondary"
            label={t('home.book')}
            accessibilityLabel={t('home.bookForSite', { service, siteName })}
            onPress={() => navigation.navigate('BookService', { siteId, serviceKind })}
          />
        }
      />
    </Card>
  );
}

function getHeadingKey(dueReminders: ReminderResponse[]): 'reminders' | 'dueSoon' | 'serviceDue' {
  if (dueReminders.length === 0) return 'reminders';
  return dueReminders.some(({ dueDate }) => countDaysUntil(dueDate) < 0) ? 'serviceDue' : 'dueSoon';
}

interface RemindersProps {
  reminders: ReminderResponse[];
  headerAction?: ReactNode;
}

export function Reminders({ reminders, headerAction }: RemindersProps): ReactNode {
  const { t } = useTranslation();
  const dueReminders = reminders.filter(({ dueDate }) => isDueSoon(dueDate));
  return (
    <>
      <SectionHeader title={t(`home.${getHeadingKey(dueReminders)}`)} action={headerAction} />
      {(dueReminders.length > 0 ? dueReminders : reminders).map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {reminders.length === 0 && (
        <Card>
          <ListRow
            icon="alarm-outline"
            title={t('home.noReminders.title')}
            subtitle={t('home.noReminders.message')}
          />
        </Card>
      )}
    </>
  );
}
