import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {{search: string, cursor: ?string}} params
 * @returns {Promise<Schemas['Page_MemberSummary_']>}
 */
export async function fetchMembers(params) {
  const response = await httpClient.get('/staff/users', {params});
  return response.data;
}

/**
 * @param {string} userId
 * @returns {Promise<Schemas['MemberDetail']>}
 */
export async function fetchMember(userId) {
  const response = await httpClient.get(`/staff/users/${userId}`);
  return response.data;
}

/**
 * @param {string} userId
 * @param {Schemas['MemberUpdate']} changes
 * @returns {Promise<Schemas['MemberDetail']>}
 */
export async function updateMember(userId, changes) {
  const response = await httpClient.patch(`/staff/users/${userId}`, changes);
  return response.data;
}

/**
 * @param {string} userId
 * @returns {Promise<Schemas['MemberDetail']>}
 */
export async function suspendMember(userId) {
  const response = await httpClient.post(`/staff/users/${userId}/suspend`);
  return response.data;
}

/**
 * @param {string} userId
 * @returns {Promise<Schemas['MemberDetail']>}
 */
export async function reinstateMember(userId) {
  const response = await httpClient.post(`/staff/users/${userId}/reinstate`);
  return response.data;
}

/**
 * @param {string} userId
 * @param {?string} cursor
 * @returns {Promise<Schemas['Page_AuditEntryResponse_']>}
 */
export async function fetchAuditEntries(userId, cursor) {
  const response = await httpClient.get(
    `/staff/users/${userId}/audit-entries`,
    {params: {cursor}},
  );
  return response.data;
}
