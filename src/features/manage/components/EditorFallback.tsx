import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BackHeader, QueryFallback, Screen } from '@/shared/components';

/** Stands in for an editor until its initial values have loaded. */
export function EditorFallback({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
