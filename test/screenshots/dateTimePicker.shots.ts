import { defineScreenshot } from '../support/defineScreenshot';

defineScreenshot('date-time-picker', { scenario: 'empty', fullLength: false }, async (page) => {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /Now/ }).click();
});
