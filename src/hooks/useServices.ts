import type { Services } from '~/services/services';

import { useAppContext } from './useAppContext';

export function useServices(): Services {
  return useAppContext().services;
}
