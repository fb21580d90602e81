import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useServices } from '@/contexts/AppContext';

/** `mutate(userId)` opens the direct conversation. Creating a new one needs a connection. */
export function useOpenDirectConversation(): UseMutationResult<string, Error, string> {
  const { messaging } = useServices();
  const router = useRouter();
  return useMutation({
    mutationFn: (userId: string) => messaging.openDirectConversation(userId),
    onSuccess: (conversationId) => router.navigate(`/conversation/${conversationId}`),
  });
}
