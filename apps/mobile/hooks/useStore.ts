import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import type { ReadableStore } from '@/lib/ValueStore';
import type { RootState } from '@/store/store';

export const useAppSelector = useSelector.withTypes<RootState>();

/** Re-renders when the selected value changes by identity. */
export function useStoreValue<Value, Selected>(
  store: ReadableStore<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.getValue()));
}
