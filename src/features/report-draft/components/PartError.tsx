import type { ReactNode } from 'react';

import { Text, useAnnouncement } from '@/shared/components';

/** The error below a part of the report that is not a text field. */
export function PartError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="error">
      {message}
    </Text>
  );
}
