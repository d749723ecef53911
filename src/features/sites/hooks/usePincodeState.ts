import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { getPincode } from '@/api/generated';
import { isPincode, normalizeNumericText } from '@/lib/fieldSchemas';
import { useApiQuery } from '@/lib/queries';

import type { SiteForm } from '../siteSchema';

/** Sets the form's state from a changed pincode. The saved pincode keeps the saved state. */
export function usePincodeState({ control, formState, setValue }: SiteForm): void {
  const pincode = normalizeNumericText(useWatch({ control, name: 'pincode' }));
  const savedValues = formState.defaultValues;
  const isSavedPincode = pincode === savedValues?.pincode;
  const lookup = useApiQuery(
    ['sites', 'pincode', pincode],
    () => getPincode({ path: { pincode } }),
    {
      enabled: isPincode(pincode) && !isSavedPincode,
      staleTime: Infinity,
      gcTime: 0,
    },
  );
  const defaultState = (isSavedPincode ? savedValues.state : lookup.data?.state) ?? null;
  useEffect(() => setValue('state', defaultState), [defaultState, setValue]);
}
