import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createService,
  getExampleQuote,
  listEditableServices,
  listServiceTemplates,
  updateService,
  type EditableService,
  type Quote,
  type ServiceFields,
  type ServiceTemplate,
} from '@/api/generated';
import { useApiMutation, useApiQuery } from '@/lib/queries';
import { useClientId } from '@/shared/hooks/useClientId';

export interface Catalogue {
  services: EditableService[];
  templates: ServiceTemplate[];
}

export function useCatalogue(): UseQueryResult<Catalogue> {
  return useApiQuery(['services', 'catalogue'], async () => {
    const [services, templates] = await Promise.all([
      listEditableServices(),
      listServiceTemplates(),
    ]);
    return { data: { services: services.data.items, templates: templates.data.items } };
  });
}

export function useExampleQuote(
  prices: Pick<Quote, 'basePrice' | 'perKwPrice'>,
  capacityKw: number,
): UseQueryResult<Quote> {
  const query = { ...prices, capacityKw };
  return useApiQuery(['services', 'exampleQuote', query], () => getExampleQuote({ query }), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Creates a service when `serviceId` is undefined. */
export function useSaveService(
  serviceId: string | undefined,
): UseMutationResult<EditableService, Error, ServiceFields> {
  const { getId } = useClientId();
  return useApiMutation(
    (body: ServiceFields) =>
      serviceId
        ? updateService({ path: { service_id: serviceId }, body })
        : createService({ body: { ...body, id: getId(body) } }),
    { invalidates: ['services', 'providers'] },
  );
}
