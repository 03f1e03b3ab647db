import { defineScreenshot } from '../support/defineScreenshot';
import { ONBOARDING_STEPS, openOnboardingStep } from '../support/openOnboardingStep';

for (const step of ONBOARDING_STEPS) {
  defineScreenshot(`onboarding-${step}`, { scenario: 'first-launch' }, (page) =>
    openOnboardingStep(page, step),
  );
}

defineScreenshot('onboarding-alerts-refused', { scenario: 'first-launch' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.notifications.permission = 'denied';
  });
  await openOnboardingStep(page, 'alerts');
  await page.getByRole('button', { name: 'Allow notifications' }).click();
});
