import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateTopics } from '@/lib/api/query-client';
import { showBanner } from '@/lib/utils/banner';

export type ApiMutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

type Options<Result, Input> = {
  mutationFn: (input: Input) => Promise<Result>;
  /** Topics to refetch, also after a failure, which often means that the screen was outdated. */
  invalidates?: string[];
  successMessage?: string;
  /** By default an error appears as a banner. */
  showsOwnError?: boolean;
};

export function useApiMutation<Result, Input = void>(options: Options<Result, Input>): ApiMutation<Result, Input> {
  const { mutationFn, invalidates, successMessage, showsOwnError } = options;
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    meta: { showsOwnError },
    onSuccess: () => {
      if (successMessage) showBanner('success', successMessage);
    },
    onSettled: () => {
      if (invalidates) void invalidateTopics([...invalidates, 'home', 'calendar']);
    },
  });
}
