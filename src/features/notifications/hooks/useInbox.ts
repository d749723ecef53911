import { countUnreadNotifications } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

export function useUnreadCount(): number {
  const query = useApiQuery(['notifications', 'unreadCount'], () => countUnreadNotifications());
  return query.data?.count ?? 0;
}
