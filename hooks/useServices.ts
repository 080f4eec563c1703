import { ServicesContext, useRequiredContext } from '@/context/contexts';
import type { Services } from '@/lib/services/services';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
