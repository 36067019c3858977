import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {Schemas['DocumentId']} documentId
 * @returns {Promise<Schemas['LegalDocument']>}
 */
export async function fetchLegalDocument(documentId) {
  const response = await httpClient.get(`/legal-documents/${documentId}`);
  return response.data;
}

/** @returns {Promise<Schemas['Operator']>} */
export async function fetchOperator() {
  const response = await httpClient.get('/operator');
  return response.data;
}
