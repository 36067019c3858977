let apiUrl = null;

/**
 * Sets the server's base URL. An entry point calls this before it registers
 * the app, because background tasks make requests without rendering it.
 *
 * @param {string} url
 */
export function setApiUrl(url) {
  apiUrl = url.replace(/\/+$/, '');
}

/** @returns {string} The server's base URL, without a trailing slash. */
export function getApiUrl() {
  if (apiUrl === null) {
    throw new Error('apiUrl is not set: the entry point must call setApiUrl');
  }
  return apiUrl;
}
