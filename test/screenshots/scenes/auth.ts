import { TEST_LOGINS } from '../../../dev/testLogins';
import {
  fillField,
  openAgeGate,
  pressButton,
  requestCode,
  submitBirthDate,
  waitForText,
} from '../../e2e/steps';

export const scenes = {
  welcome: page => waitForText(page, 'Continue with Google'),
  async linkAccount(page) {
    await waitForText(page, 'Continue with Google');
    await page.evaluate(email => {
      window.previewApp.fakes.socialSignIn.emailsByProvider.google = email;
    }, TEST_LOGINS.player.email);
    await pressButton(page, 'Continue with Google');
    await waitForText(page, 'You already have an account');
  },
  async invalidEmail(page) {
    await pressButton(page, 'Continue with email');
    await fillField(page, 'Email', 'jordan@');
    await pressButton(page, 'Send code');
  },
  async code(page) {
    await requestCode(page);
    await fillField(page, 'Code', '4827');
  },
  ageGate: openAgeGate,
  async underage(page) {
    await openAgeGate(page);
    await submitBirthDate(page, '2020-01-01');
  },
  async profileSetup(page) {
    await openAgeGate(page);
    await submitBirthDate(page, '1990-01-01');
  },
};
