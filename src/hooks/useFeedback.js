import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchFeedbackComments,
  fetchFeedbackSummary,
  fetchOwnFeedback,
  saveOwnFeedback,
} from '../services/feedbackApi';
import {useInfiniteList} from './useInfiniteList';

const getOwnFeedbackKey = eventId => ['feedback', 'own', eventId];

export function useOwnFeedback(eventId) {
  return useQuery({
    queryKey: getOwnFeedbackKey(eventId),
    queryFn: () => fetchOwnFeedback(eventId),
  });
}

export function useSaveFeedback(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => saveOwnFeedback(eventId, input),
    onSuccess: feedback =>
      queryClient.setQueryData(getOwnFeedbackKey(eventId), feedback),
  });
}

export function useFeedbackSummary(eventId) {
  return useQuery({
    queryKey: ['feedback', 'summary', eventId],
    queryFn: () => fetchFeedbackSummary(eventId),
  });
}

export function useFeedbackComments(eventId) {
  return useInfiniteList({
    queryKey: ['feedback', 'comments', eventId],
    fetchPage: cursor => fetchFeedbackComments(eventId, cursor),
  });
}
