/** One browser page that shows the preview, driven as a user would. */
export default class Phone {
  constructor(page, apiServer) {
    this.page = page;
    this.apiServer = apiServer;
    this.app = page.locator('#root');
  }

  /** With the simulator panel below the app, a retried click would scroll the page. */
  openApp() {
    return this.page.goto(`/?apiPort=${this.apiServer.port}&hideSimulator`);
  }

  /** A string matches the whole name; use a regular expression for a part of it. */
  getByRole(role, name) {
    return this.app.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens and tabs that are mounted but not in front. */
  getByText(text) {
    return this.app
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  enterText(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  async selectOption(label, optionName) {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.getByRole('radio', optionName).click();
  }

  /** `text` is "YYYY-MM-DD", or "YYYY-MM-DD HH:mm" for a field with a time. */
  async pickDate(label, text) {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.enterText('Picked date', text);
    await this.pressButton('Done');
  }

  /** Takes a photo on the Photos tab. */
  async takePhoto() {
    await this.pressButton('Take photo');
    await this.pressButton('Shutter');
    await this.pressButton('Done');
  }

  async completeOrder() {
    await this.pressButton('Complete');
    await this.pressButton('Complete order');
  }

  /** Sets simulator switches, such as `{ isOffline: true }`. */
  setConditions(conditions) {
    return this.page.evaluate(
      changes => window.simulator.setState(changes),
      conditions,
    );
  }

  async signInWithCode(email) {
    await this.openApp();
    await this.enterText('Work e-mail', email);
    await this.pressButton('Send code');
    await this.enterText(
      'Six-digit code',
      await this.apiServer.waitForSignInCode(email),
    );
    await this.pressButton('Sign in');
    await this.getByRole('heading', 'Choose a license').waitFor();
  }

  async signInWithPassword({ email, password }) {
    await this.openApp();
    await this.getByRole('radio', 'Password').click();
    await this.enterText('Work e-mail', email);
    await this.enterText('Password', password);
    await this.pressButton('Sign in');
    await this.getByRole('heading', 'Choose a license').waitFor();
  }

  /** Goes from the license picker to a work order under the Fumigation license. */
  async openWorkOrder(clientName) {
    await this.pressButton(/^Fumigation/);
    await this.pressButton(new RegExp(clientName));
  }
}
