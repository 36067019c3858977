import getBabelConfig from '../../babel.config';
import {getDevelopmentApiUrl} from '../../dev/phone/developmentApiUrl';

function loadReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', {WELLMET_API_URL: apiUrl});
  return getBabelConfig({env: name => name === 'production'});
}

test.each([undefined, '', 'http://api.wellmet.example', 'api.wellmet.example'])(
  'a release build rejects WELLMET_API_URL=%p',
  apiUrl => {
    expect(() => loadReleaseConfig(apiUrl)).toThrow(
      'requires WELLMET_API_URL to be an https:// URL',
    );
  },
);

test('a release build accepts an HTTPS address', () => {
  expect(() => loadReleaseConfig('https://api.wellmet.example/')).not.toThrow();
});

test.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['a real phone', '192.168.1.20'],
])("a debug build on %s uses Metro's host", (_device, host) => {
  const bundleUrl = `http://${host}:8081/dev/phone/index.bundle?dev=true`;

  expect(getDevelopmentApiUrl(bundleUrl)).toBe(`http://${host}:8000`);
});
