import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '@/contexts/AppContext';

export interface CommandRunner {
  /** Keeps its identity across renders. */
  runCommand: (command: () => Promise<unknown>) => void;
  hasFailed: boolean;
}

/** Runs writes to the local database, and reports whether the latest one failed. */
export function useCommand(): CommandRunner {
  const { haptics } = usePlatform();
  const { mutate, isError } = useMutation({
    mutationFn: (command: () => Promise<unknown>) => command(),
    onError: () => haptics.playFeedback('error'),
  });
  return { runCommand: mutate, hasFailed: isError };
}
