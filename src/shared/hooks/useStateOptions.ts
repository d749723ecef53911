import { useTranslation } from 'react-i18next';

import { State } from '@/api/generated';
import type { Option } from '@/shared/components';

const collator = new Intl.Collator();

/** India's states, in the alphabetical order of their translated names. */
export function useStateOptions(): Option<State>[] {
  const { t } = useTranslation();
  return Object.values(State)
    .map((value) => ({ value, label: t(`states.${value}`) }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
