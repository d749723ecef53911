import type { ReactNode } from 'react';

import { Column, Text } from '@/shared/components';

import { CheckedItem } from './CheckedItem';

export function ServiceScope(props: { inclusions: string[]; scope: string }): ReactNode {
  return (
    <Column gap="sm">
      {props.inclusions.map((inclusion, index) => (
        <CheckedItem key={index} label={inclusion} />
      ))}
      <Text variant="detail" color="textMuted">
        {props.scope}
      </Text>
    </Column>
  );
}
