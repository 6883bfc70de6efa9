import { expectText, setUpSite, shownText, tap } from './harness';

const site = setUpSite({ isStandIn: true });

test('acceptance check 1, new account: register, complete the profile and land on Home with 0 points and Silver', async () => {
  const page = await site.open('/', { mallId: null });
  await tap(page, /Lontara Square/, 'radio');
  await tap(page, 'Continue');
  await expectText(page, 'Sign in to earn points');
  await tap(page, 'Sign in or register');
  await site.passSignInPage(page, 'demo.newcomer@example.org');

  await tap(page, 'Save and continue');
  await expectText(page, 'Fill this in.');
  await page.getByLabel('Full name').fill('Test Newcomer');
  await page.getByLabel('Birth date').fill('1990-08-17');
  await tap(page, 'Culinary', 'checkbox');
  await tap(page, 'Save and continue');

  await expectText(page, 'Hi, Test Newcomer');
  await expectText(page, /^0( points)?$/);
  await expectText(page, /^Silver/);
  const member = await site.signIn('demo.newcomer@example.org');
  expect((await member.get('/me')).body).toMatchObject({ birthDate: '1990-08-17', interests: ['culinary'], mallId: 'lontara-square' });

  await page.reload();
  await expectText(page, 'Hi, Test Newcomer');
});

test('without the location the malls are alphabetical, and a link continues once one is chosen', async () => {
  const page = await site.open('/app/more', { mallId: null, permissions: [] });
  await tap(page, 'Sort by distance');
  await expectText(page, 'alphabetical order');
  expect(await page.getByRole('radio').allInnerTexts()).toEqual([expect.stringContaining('Griya'), expect.stringContaining('Lontara')]);
  await tap(page, /Griya/, 'radio');
  await tap(page, 'Continue');
  await expectText(page, 'Appearance');
});

test('with the location the nearest mall comes first and is preselected', async () => {
  const makassar = { latitude: -5.14, longitude: 119.41 };
  const page = await site.open('/', { mallId: null, permissions: ['geolocation'], geolocation: makassar });
  await expectText(page, 'Nearest');
  expect(await page.getByRole('radio').first().innerText()).toContain('Lontara Square');
  await tap(page, 'Continue');
  await page.getByRole('button', { name: 'Lontara Square. Change mall' }).waitFor();
});

test('cancelling is no failure, a wrong code can be corrected, and the guest lands where they were', async () => {
  const page = await site.open('/app/vouchers');
  await tap(page, 'Sign in or register');
  await tap(page, 'Back to the app', 'link');
  await page.getByRole('button', { name: 'Sign in or register' }).waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
  await tap(page, 'Sign in or register');
  await site.passSignInPage(page, 'member@example.com', '123456');
  await page.getByRole('alert').waitFor();
  await page.locator('input[name=code]').fill('000000');
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: /Expired/ }).waitFor();
  expect(new URL(page.url()).pathname).toBe('/app/vouchers');
});

test('an unreachable server shows a retry message, and the retry works', async () => {
  const page = await site.open('/');
  await expectText(page, 'Sign in to earn points');
  await page.context().setOffline(true);
  await tap(page, 'Sign in or register');
  await page.getByRole('dialog').getByText('This needs a connection').waitFor();
  await page.context().setOffline(false);
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  await page.locator('input[name=address]').waitFor();
});

test('a revoked token asks for sign-in again, and the language is remembered', async () => {
  const member = await site.newMember();
  const page = await site.open('/app/more', { as: member });
  await tap(page, 'Bahasa Indonesia', 'tab');
  await expectText(page, 'Tampilan');
  await member.post('/auth/sign-out', {});
  await page.goto('/');
  await expectText(page, 'Sesi Anda berakhir');
  expect(await shownText(page, 'Test Member').count()).toBe(0);
});
