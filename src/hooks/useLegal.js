import {useQuery} from '@tanstack/react-query';
import {fetchLegalDocument, fetchOperator} from '../services/legalApi';

export function useLegalDocument(documentId) {
  return useQuery({
    queryKey: ['legal', 'document', documentId],
    queryFn: () => fetchLegalDocument(documentId),
  });
}

export function useOperator() {
  return useQuery({
    queryKey: ['legal', 'operator'],
    queryFn: fetchOperator,
    meta: {isPersisted: true},
  });
}
