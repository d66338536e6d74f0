import { expect, type Page, test } from '@playwright/test';

async function openSimulator(page: Page, scenarioName: string) {
  await page.goto(`/?scenario=${scenarioName}`);
  await expect(page.locator('body')).toHaveAttribute('data-scenario', 'ready');
  const phone = page.getByTestId('phone');
  const panel = page.getByTestId('panel');
  return {
    phone,
    panel,
    pressInApp: (name: string | RegExp) => phone.getByRole('button', { name, exact: true }).click(),
    pressInPanel: (name: string) => panel.getByRole('button', { name, exact: true }).click(),
  };
}

test('goes from an empty app to Success', async ({ page }) => {
  const { phone, pressInApp, pressInPanel } = await openSimulator(page, 'freshInstall');
  await pressInApp('Skip');
  await pressInApp('Add alarm');
  await phone.getByRole('textbox', { name: 'Rep target' }).fill('5');
  await pressInApp('Save');

  await pressInPanel('Ring the next alarm');
  await expect(phone.getByText('0 / 5')).toBeVisible();
  await pressInPanel('Do the mission');

  await expect(phone.getByLabel('You’re up. 1 day streak')).toBeVisible();
});

test('keeps a saved alarm over a reload', async ({ page }) => {
  const { phone, pressInApp } = await openSimulator(page, 'homeEmpty');
  await pressInApp('Add alarm');
  await phone.getByRole('spinbutton', { name: 'Minute' }).press('ArrowUp');
  await pressInApp('Save');

  await page.reload();

  await expect(phone.getByLabel(/^Next alarm: Tomorrow at 7:01 AM/)).toBeVisible();
});

test('deletes an alarm by swiping and confirming', async ({ page }) => {
  const { phone, pressInApp } = await openSimulator(page, 'alarmList');
  const row = phone.getByRole('button', { name: /^Work/ });
  const { x, y } = await row.boundingBox();
  await page.mouse.move(x + 240, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 12 });
  await page.mouse.up();

  await pressInApp('Delete 7:00 AM Work');
  await pressInApp('Delete');

  await expect(row).toBeHidden();
  await expect(phone.getByRole('button', { name: /^Long run/ })).toBeVisible();
});

test('rings again after Stop on the lock screen', async ({ page }) => {
  const { phone, pressInApp, pressInPanel } = await openSimulator(page, 'alarmOnLockScreen');
  const stopButton = phone.getByRole('button', { name: 'Stop' });
  await pressInApp('Stop');
  await expect(stopButton).toBeHidden();

  await pressInPanel('+1 min');

  await expect(stopButton).toBeVisible();
});

test('earns 15 minutes with a check-in', async ({ page }) => {
  const { phone, pressInApp, pressInPanel } = await openSimulator(page, 'earnShielded');
  await pressInApp('Check in for 15 min');
  await phone.getByRole('radio', { name: 'Glass of water' }).click();
  await pressInApp(/^Start/);

  await pressInPanel('Glass');
  await pressInApp('Take photo');
  await pressInApp('Done');

  await expect(phone.getByRole('progressbar', { name: /^15:00/ })).toBeVisible();
});

test('completes a wind-down on the charger', async ({ page }) => {
  const { phone, panel, pressInApp, pressInPanel } = await openSimulator(page, 'windDownTonight');
  await pressInApp('Start wind-down');
  await pressInPanel('+10 min');

  await panel.getByRole('tab', { name: 'Night' }).click();
  await pressInPanel('Plugged in');

  await expect(phone.getByText('Thursday night recorded')).toBeVisible();
});

test('follows a change of the system appearance', async ({ page }) => {
  const { phone } = await openSimulator(page, 'windDownDone');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(phone.getByRole('heading', { name: 'Wind-down' })).toHaveCSS(
    'color',
    'rgb(244, 240, 232)',
  );
});
