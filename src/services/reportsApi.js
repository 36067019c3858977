import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {Schemas['ReportCreation']} report */
export async function createReport(report) {
  await httpClient.post('/reports', report);
}

/** @param {string} matchId */
export async function blockMatch(matchId) {
  await httpClient.post(`/matches/${matchId}/block`);
}

/**
 * @param {{status: Schemas['ReportStatus'], cursor: ?string}} params
 * @returns {Promise<Schemas['Page_ReportSummary_']>}
 */
export async function fetchReports(params) {
  const response = await httpClient.get('/staff/reports', {params});
  return response.data;
}

/** @returns {Promise<number>} */
export async function fetchOpenReportCount() {
  const response = await httpClient.get('/staff/reports/open-count');
  return response.data.count;
}

/**
 * @param {string} reportId
 * @returns {Promise<Schemas['ReportDetail']>}
 */
export async function fetchReport(reportId) {
  const response = await httpClient.get(`/staff/reports/${reportId}`);
  return response.data;
}

/**
 * @param {string} reportId
 * @param {?string} cursor
 * @returns {Promise<Schemas['Page_EvidenceMessageResponse_']>}
 */
export async function fetchEvidenceMessages(reportId, cursor) {
  const response = await httpClient.get(`/staff/reports/${reportId}/messages`, {
    params: {cursor},
  });
  return response.data;
}

/**
 * @param {string} reportId
 * @param {Schemas['ReportDecision']} decision
 * @returns {Promise<Schemas['ReportDetail']>}
 */
export async function resolveReport(reportId, decision) {
  const response = await httpClient.post(
    `/staff/reports/${reportId}/resolve`,
    decision,
  );
  return response.data;
}
