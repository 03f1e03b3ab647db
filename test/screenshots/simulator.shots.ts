import { defineScreenshot } from '../support/defineScreenshot';

defineScreenshot('simulator', { scenario: 'type1', panel: true }, (page) =>
  page.getByRole('button', { name: 'Open simulator' }).click(),
);
