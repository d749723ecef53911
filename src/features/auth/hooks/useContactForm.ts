import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSession } from '@/lib/SessionContext';

import { contactSchema, type ContactValues } from '../contactSchema';

export function useContactForm(): UseFormReturn<ContactValues> {
  const { user } = useSession();
  return useForm({
    resolver: standardSchemaResolver(contactSchema),
    defaultValues: { name: user.name, phone: user.phone ?? '', orgName: user.orgName ?? '' },
  });
}
