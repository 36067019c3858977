const API_PORT = 8000;

/**
 * The API runs on the same computer as Metro, so the host that served the
 * bundle is reachable from a simulator, an emulator and a real phone alike.
 *
 * @param {string} bundleUrl A file: URL when Metro was unreachable.
 */
export function getDevelopmentApiUrl(bundleUrl) {
  const host = bundleUrl.match(/^https?:\/\/([^/:]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${API_PORT}`;
}
