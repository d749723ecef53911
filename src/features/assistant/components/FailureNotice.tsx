import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/errors';
import { Button, Notice } from '@/shared/components';

const REFUSAL_STATUSES = [409, 422, 429];

/** Says why `question` was not answered, and offers to send it to support instead. */
export function FailureNotice({ error, question }: { error: Error; question: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRefusal = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0);
  return (
    <Notice tone="danger" message={isRefusal ? error.message : t('assistant.unavailable')}>
      <Button
        variant="dangerLink"
        trailingIcon="chevron-forward"
        label={t('assistant.openTicket')}
        onPress={() => navigation.navigate('NewTicket', { subject: question, message: question })}
      />
    </Notice>
  );
}
