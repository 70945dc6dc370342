import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

/** Ignores `mutate` while a mutation with `mutationKey` is pending. A second tap can arrive before the next render. */
export function useExclusiveMutation<Result, Variables>(
  options: UseMutationOptions<Result, Error, Variables> & { mutationKey: MutationKey },
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const mutation = useMutation(options);
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (queryClient.isMutating({ mutationKey: options.mutationKey }) === 0) {
        mutation.mutate(...parameters);
      }
    },
  };
}
