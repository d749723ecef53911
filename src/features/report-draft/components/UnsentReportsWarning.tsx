import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';

import { useUnsentDrafts } from '../hooks/useDrafts';

/** For the sign-out confirmation. */
export function UnsentReportsWarning(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentDrafts().length;
  if (count === 0) return null;
  return <Notice tone="warning" message={t('jobs.report.signOutWarning', { count })} />;
}
