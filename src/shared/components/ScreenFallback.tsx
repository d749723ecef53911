import type { ComponentProps, ReactNode } from 'react';

import { BackHeader } from './Header';
import { QueryFallback } from './QueryContent';
import { Screen } from './Screen';

interface ScreenFallbackProps extends ComponentProps<typeof QueryFallback> {
  title: string;
}

/** Replaces a pushed screen until its query has data. */
export function ScreenFallback({ title, ...fallbackProps }: ScreenFallbackProps): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryFallback {...fallbackProps} />
    </Screen>
  );
}
