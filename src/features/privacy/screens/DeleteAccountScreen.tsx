import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionEffects } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useSession } from '@/lib/SessionContext';
import {
  BackHeader,
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Notice,
  Overline,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '@/shared/components';

import { useDeleteAccount, useDeletionEffects } from '../hooks/useAccountDeletion';

function EffectListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={16} />
      <Card>
        <SkeletonRows count={3} />
      </Card>
      <SkeletonBlock width="30%" height={16} />
      <Card>
        <SkeletonRows count={2} />
      </Card>
    </Skeleton>
  );
}

function EffectList({ effects }: { effects: DeletionEffects }): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const { cancelledBookingCount, returnedJobCount } = effects;
  const date = formatDate(effects.purgeDate, 'long');
  return (
    <>
      {effects.isLastAdmin && <Notice tone="warning" message={t('privacy.deletion.lastAdmin')} />}
      <Overline label={t('privacy.deletion.immediately')} />
      <Card>
        <ListRow
          icon="eye-off-outline"
          title={t('privacy.deletion.hidden')}
          subtitle={t('privacy.deletion.hiddenHint')}
        />
        {cancelledBookingCount > 0 && (
          <ListRow
            icon="calendar-outline"
            tone="danger"
            title={t('privacy.deletion.bookings', { count: cancelledBookingCount })}
            subtitle={t('privacy.deletion.bookingsHint')}
          />
        )}
        {returnedJobCount > 0 && (
          <ListRow
            icon="briefcase-outline"
            tone="danger"
            title={t('privacy.deletion.jobs', { count: returnedJobCount })}
          />
        )}
        {role === 'provider' && (
          <ListRow icon="document-outline" title={t('privacy.deletion.drafts')} />
        )}
        <ListRow
          icon="lock-closed-outline"
          title={t('privacy.deletion.locked', { date })}
          subtitle={t('privacy.deletion.lockedHint')}
        />
      </Card>
      <Overline label={t('privacy.deletion.onDate', { date })} />
      <Card>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('privacy.deletion.erased')}
          subtitle={t(`privacy.deletion.erasedHints.${role}`)}
        />
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title={t('privacy.deletion.kept')}
          subtitle={t(`privacy.deletion.keptHints.${role}`)}
        />
      </Card>
    </>
  );
}

function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      destructive
      title={t('privacy.deletion.confirmTitle')}
      message={t('privacy.deletion.confirmMessage', { email: user.email })}
      confirmLabel={t('privacy.deletion.confirm')}
      cancelLabel={t('privacy.deletion.keep')}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionEffects();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<BackHeader title={t('privacy.deletion.title')} />}
      footer={
        query.data && (
          <Button
            requiresConnection
            variant="danger"
            label={t('privacy.deletion.title')}
            disabled={query.data.isLastAdmin}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<EffectListSkeleton />}>
        {(effects) => <EffectList effects={effects} />}
      </QueryContent>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
