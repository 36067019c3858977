import {expect} from '@playwright/test';
import {TOKEN_STORAGE_KEY} from '../../dev/standIns/tokenStore';

/** Drives one simulated phone: a browser context that runs the preview. */
export class AppDriver {
  constructor(page, server, previewUrl) {
    this.page = page;
    this.server = server;
    this.previewUrl = previewUrl;
    this.uncaughtErrors = [];
    page.on('pageerror', error => this.uncaughtErrors.push(error.stack));
  }

  /** Launch the app with a stored session for `email`, without the sign-in screens. */
  async signIn(email) {
    const token = await this.server.createToken(email);
    // Any page of the preview's origin gives access to its storage.
    await this.page.goto('/favicon.svg');
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [TOKEN_STORAGE_KEY, token],
    );
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor();
    return token;
  }

  /** Sign in from the Welcome screen, with the code that the server mails. */
  async signInWithCode(email) {
    await this.page.getByLabel('Your e-mail').fill(email);
    await this.pressButton('Send me a code');
    const codeInput = this.page.getByLabel('Six-digit code');
    await codeInput.waitFor();
    await codeInput.fill(await this.server.getSignInCode(email));
  }

  async signOut() {
    await this.openTab('Account');
    await this.pressButton('Sign out');
    await this.pressButton('Yes, sign out');
    await this.getButton('Send me a code').waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** The name may be followed by a badge count. */
  getTab(name) {
    return this.page
      .getByRole('tablist', {name: 'Main'})
      .getByRole('tab', {name});
  }

  openTab(name) {
    return this.getTab(name).click();
  }

  openScreen(name, params) {
    return this.page.evaluate(route => window.openRoute(route), {name, params});
  }

  /** Cut the network. `page.reload()` is then a cold start with no connection. */
  async goOffline() {
    // A phone has the app installed, so the preview's own files stay available.
    await this.page.route(`${this.previewUrl}/**`, async route =>
      route.fulfill({
        response: await this.server.requestContext.get(route.request().url()),
      }),
    );
    // Chromium treats a fulfilled document as public, which needs this to call the local API.
    await this.page
      .context()
      .grantPermissions(['local-network-access'], {origin: this.previewUrl});
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** 'hidden' sends the app to the background, and 'visible' brings it back. */
  setVisibility(visibilityState) {
    return this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  /** Return everything that the app has saved on the phone, as one string. */
  getSavedData() {
    return this.page.evaluate(() => Object.values(localStorage).join('\n'));
  }

  /** Saving is throttled, so call this before a reload that depends on `text`. */
  waitUntilSaved(text) {
    return expect.poll(() => this.getSavedData()).toContain(text);
  }

  /** Leave `route`, such as 'GET /events/:eventId', without a response. */
  stallRequests(route) {
    return this.interceptRequests(route, () => {});
  }

  failRequests(route, {status = 500, code = 'internal_error', headers} = {}) {
    return this.interceptRequests(route, interception =>
      interception.fulfill({
        status,
        headers: {'Access-Control-Expose-Headers': 'Retry-After', ...headers},
        json: {code, message: code},
      }),
    );
  }

  /** Keep the network up and make the server unreachable over HTTP. */
  blockServer() {
    return this.page.route(`${this.server.apiUrl}/**`, route => route.abort());
  }

  /** Undo stallRequests, failRequests and blockServer. */
  restoreRequests() {
    return this.page.unrouteAll({behavior: 'ignoreErrors'});
  }

  interceptRequests(route, handleInterception) {
    const [method, path] = route.split(' ');
    const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
    return this.page.route(
      url =>
        url.origin === this.server.apiUrl && pathPattern.test(url.pathname),
      interception =>
        interception.request().method() === method
          ? handleInterception(interception)
          : interception.fallback(),
    );
  }
}
