// The web page that deletes an account without the app, in both languages, on the narrowest phone.
import { violationsOn } from './support/axe';
import { expect, test } from './support/test';

const LOOKS = [
  { locale: 'ar', colorScheme: 'light', labels: ['البريد الإلكتروني', 'كلمة المرور'] },
  { locale: 'en-US', colorScheme: 'dark', labels: ['Email', 'Password'] },
] as const;

for (const { locale, colorScheme, labels } of LOOKS) {
  test.describe(locale, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    test('a mistake is explained, and then the account is deleted', async ({ page, request }) => {
      const data = {
        email: `leaving-${locale}@example.org`,
        password: 'a long password',
        displayName: 'Huda',
      };
      await request.post('/api/auth/signup', { data });
      async function submit(password: string, outcome: 'alert' | 'status') {
        await page.getByLabel(labels[1]).fill(password);
        await page.getByRole('checkbox').check();
        await page.getByRole('button').click();
        await expect(page.getByRole(outcome)).toBeVisible();
        expect(await violationsOn(page)).toEqual([]);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      }

      await page.goto('/delete-account');
      await page.getByLabel(labels[0]).fill(data.email);
      await submit('not the password', 'alert');
      await submit(data.password, 'status');
      expect((await request.post('/api/auth/signin', { data })).status()).toBe(401);
    });
  });
}
