import type { Page } from '@playwright/test';

/** The button that leaves each onboarding step, with the permissions skipped. */
const STEP_BUTTONS = {
  welcome: 'Get started',
  profile: 'Next',
  units: 'Next',
  thresholds: 'Next',
  alerts: 'Not now',
  health: 'Not now',
  finish: 'Open my diary',
};

export type OnboardingStep = keyof typeof STEP_BUTTONS;
export const ONBOARDING_STEPS = Object.keys(STEP_BUTTONS) as OnboardingStep[];

/** Accepts the defaults from the welcome step until `targetStep` is shown. */
export async function openOnboardingStep(page: Page, targetStep: OnboardingStep) {
  const skippedSteps = ONBOARDING_STEPS.slice(0, ONBOARDING_STEPS.indexOf(targetStep));
  for (const [index, step] of skippedSteps.entries()) {
    await page.getByRole('button', { name: STEP_BUTTONS[step], exact: true }).click();
    await page.getByRole('progressbar', { name: `Step ${index + 1} of` }).waitFor();
  }
}
