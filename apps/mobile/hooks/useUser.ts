import type { User } from '@xinglin/protocol';
import { useServices } from '@/context/ServicesContext';
import { useStoreValue } from './useStore';

/** The signed-in host, if there is one. */
export function useUser(): User | undefined {
  return useStoreValue(useServices().account.grant, (grant) => grant?.user);
}
