import {findLatestSignInCode} from '../../dev/signInCodes';

/** Arranges data and time through the control routes of `python -m dev.e2e`. */
export class ServerDriver {
  constructor(requestContext, apiUrl) {
    this.requestContext = requestContext;
    this.apiUrl = apiUrl;
  }

  /** Send `route`, such as 'POST /reports', and return the body. An error status throws. */
  async sendRequest(route, {body, token} = {}) {
    const [method, path] = route.split(' ');
    const response = await this.requestContext.fetch(this.apiUrl + path, {
      method,
      data: body,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      failOnStatusCode: true,
      // The server may close an idle keep-alive connection just as it is reused.
      maxRetries: 1,
      timeout: 60_000,
    });
    const text = await response.text();
    return text ? JSON.parse(text) : null;
  }

  /** Call the product's API as the user with `email`. */
  async sendRequestAs(email, route, body) {
    return this.sendRequest(route, {
      body,
      token: await this.createToken(email),
    });
  }

  /** Empty the database and reset the clock. */
  resetDatabase() {
    return this.sendRequest('POST /dev/reset', {body: {isSeeded: false}});
  }

  /** Replace the database's contents with the development seed. */
  loadSeed() {
    return this.sendRequest('POST /dev/reset', {body: {isSeeded: true}});
  }

  /** Call a method of server/dev/factory.py, such as 'create_event', and return its row. */
  callFactory(methodName, factoryArguments = {}) {
    return this.sendRequest(`POST /dev/factory/${methodName}`, {
      body: factoryArguments,
    });
  }

  async createToken(email) {
    const {token} = await this.sendRequest('POST /dev/sessions', {
      body: {email},
    });
    return token;
  }

  advanceClock({days = 0, hours = 0, minutes = 0, seconds = 0}) {
    const advanceSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    return this.sendRequest('POST /dev/clock', {body: {advanceSeconds}});
  }

  async advanceClockTo(instant) {
    const {now} = await this.advanceClock({});
    const remainingMs = Date.parse(instant) - Date.parse(now);
    return this.advanceClock({seconds: remainingMs / 1000});
  }

  runJobs() {
    return this.sendRequest('POST /dev/jobs');
  }

  /** Return the messages sent to `email`, newest first. */
  getMail(email) {
    return this.sendRequest(
      `GET /dev/mail?recipient=${encodeURIComponent(email)}`,
    );
  }

  async getSignInCode(email) {
    return findLatestSignInCode(await this.getMail(email)).code;
  }
}
