import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  blockMatch,
  createReport,
  fetchEvidenceMessages,
  fetchOpenReportCount,
  fetchReport,
  fetchReports,
  resolveReport,
} from '../services/reportsApi';
import {useInfiniteList} from './useInfiniteList';

function getReportKey(reportId) {
  return ['reports', 'detail', reportId];
}

/** A block, alone or with a report, removes the person from the matches and the picks grid. */
function useBlockMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: ['matches']});
      queryClient.invalidateQueries({queryKey: ['picks']});
      queryClient.invalidateQueries({queryKey: ['notifications']});
    },
  });
}

export function useCreateReport() {
  return useBlockMutation(createReport);
}

export function useBlockMatch() {
  return useBlockMutation(blockMatch);
}

export function useReportList(status) {
  return useInfiniteList({
    queryKey: ['reports', 'list', status],
    fetchPage: cursor => fetchReports({status, cursor}),
  });
}

export function useOpenReportCount() {
  const {data = 0} = useQuery({
    queryKey: ['reports', 'openCount'],
    queryFn: fetchOpenReportCount,
  });
  return data;
}

/** Return a function that refetches the queue together with its open count. */
export function useRefreshReports() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: ['reports']});
}

export function useReport(reportId) {
  return useQuery({
    queryKey: getReportKey(reportId),
    queryFn: () => fetchReport(reportId),
  });
}

/** The pages run from the newest message to the oldest. */
export function useEvidenceMessages(reportId) {
  return useInfiniteList({
    queryKey: ['reports', 'evidence', reportId],
    fetchPage: cursor => fetchEvidenceMessages(reportId, cursor),
  });
}

/** The mutation takes `{resolution, photoId}`. */
export function useResolveReport(reportId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: decision => resolveReport(reportId, decision),
    onSuccess: report =>
      queryClient.setQueryData(getReportKey(reportId), report),
    // Also after a refusal, which can mean that a colleague resolved the report first.
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: ['reports']});
      queryClient.invalidateQueries({queryKey: ['members']});
      queryClient.invalidateQueries({queryKey: ['staffEvents']});
    },
  });
}
