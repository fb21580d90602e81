import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to Messages when a deep link left nothing to go back to. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
