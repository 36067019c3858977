import {onlineManager} from '@tanstack/react-query';
import axios from 'axios';
import {getApiUrl} from '../config/apiUrl';
import {ApiError, createOfflineError} from './ApiError';
import {setServerTime} from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

let sessionToken = null;
let unauthenticatedHandler = null;
let lastResponseTime = 0;

/** Every request carries the session token, and every failure is an ApiError. */
export const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

export function getSessionToken() {
  return sessionToken;
}

export function setSessionToken(token) {
  sessionToken = token;
}

/** Register the function to call when the server rejects the current token. */
export function setUnauthenticatedHandler(handler) {
  unauthenticatedHandler = handler;
}

function prepareRequest(config) {
  config.baseURL = getApiUrl();
  config.startTime = Date.now();
  if (sessionToken) {
    config.headers.Authorization = `Bearer ${sessionToken}`;
  }
  return config;
}

function recordResponse(response) {
  lastResponseTime = Date.now();
  onlineManager.setOnline(true);
  const serverTime = response.headers['x-server-time'];
  if (serverTime) {
    setServerTime(Number(serverTime), response.config.startTime);
  }
  return response;
}

/** A gateway status without our error body comes from the proxy in front of a stopped server. */
function isServerUnreachable(response) {
  return (
    !response ||
    (GATEWAY_STATUSES.includes(response.status) && !response.data?.code)
  );
}

function createResponseError({data, headers, status}) {
  const body = data?.code
    ? data
    : {code: 'unexpected_response', message: `status=${status} without a code`};
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  return new ApiError(body, {status, retryAfterSeconds});
}

function handleFailure(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) {
    throw error;
  }
  const {config, response} = error;

  if (isServerUnreachable(response)) {
    // An old request that times out says nothing once a newer one has succeeded.
    if (config.startTime >= lastResponseTime) {
      onlineManager.setOnline(false);
    }
    throw createOfflineError(`No response for url=${config.url}`);
  }

  recordResponse(response);
  const hasCurrentToken =
    config.headers.Authorization === `Bearer ${sessionToken}`;
  if (response.status === 401 && hasCurrentToken) {
    unauthenticatedHandler?.();
  }
  throw createResponseError(response);
}

httpClient.interceptors.request.use(prepareRequest);
httpClient.interceptors.response.use(recordResponse, handleFailure);
