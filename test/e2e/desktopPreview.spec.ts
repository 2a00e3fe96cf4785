import {expect, test} from '@playwright/test';

test.use({viewport: {width: 1440, height: 960}});

test('the panel applies a scenario to the framed app and rotates it', async ({
  page,
}) => {
  await page.goto('/dev/index.html?start=connect');
  const app = page.frameLocator('iframe');
  const scanButton = app.getByRole('button', {name: 'Scan', exact: true});
  const getWindowSize = () =>
    scanButton.evaluate(() => [innerWidth, innerHeight]);
  await expect(scanButton).toBeEnabled();
  expect(await getWindowSize()).toEqual([390, 844]);

  await page.getByText('Phone', {exact: true}).click();
  await page.getByRole('switch', {name: 'Bluetooth off'}).click();
  await page.getByRole('button', {name: 'Rotate'}).click();

  await expect(scanButton).toBeDisabled();
  await expect.poll(getWindowSize).toEqual([844, 390]);
});
