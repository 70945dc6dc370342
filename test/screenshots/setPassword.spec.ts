import { obtainPasswordLink } from '../support/admin';
import { createAccount } from '../support/scenarios';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA } from './sampleData';

async function submitPasswords(page, password, confirmation) {
  await page.locator('#password').fill(password);
  await page.locator('#confirmation').fill(confirmation);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

test('setting a password', async ({ browser, server, language }) => {
  const account = await createAccount(server, {
    ...SAMPLE_DATA[language].host,
    email: `chen.wei@${language}.hospital.example`,
  });
  const link = await obtainPasswordLink(server, account);
  const page = await browser.newPage({ locale: language });

  await page.goto(link);
  await captureScreen({ page }, 'server-set-password');
  await submitPasswords(page, '13912345678', '13912345678');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen({ page }, 'server-set-password-refused');
  await submitPasswords(page, 'plum-blossom-7', 'plum-blossom-7');
  await expect(page.getByRole('link')).toBeVisible();
  await captureScreen({ page }, 'server-set-password-saved');
  await page.goto(link);
  await captureScreen({ page }, 'server-set-password-expired');
  await page.close();
});
