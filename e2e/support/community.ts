import { expect, type Locator, type Page } from '@playwright/test';

import { getSampleMediaPath, type SampleMediaName } from '../../dev/sampleMedia';

export const SHELTER_NAME = 'Oak Street Hall';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens further down the stack stay in the page, so text must be filtered to what is shown. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openCommunityTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Community' }).click();
}

export async function openMyContributions(page: Page, section = 'Shelters'): Promise<void> {
  await openCommunityTab(page);
  await page.getByRole('button', { name: /^My Contributions/ }).click();
  await page.getByRole('radio', { name: section }).click();
}

export async function continueToStep(page: Page, stepNumber: number): Promise<void> {
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, `Step ${stepNumber} of 5`)).toBeVisible();
}

/** Fills in the required fields of an open wizard, at the device position. */
export async function completeStepsBeforeMedia(page: Page, name = SHELTER_NAME): Promise<void> {
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('img', { name: 'Shelter location' })).toBeVisible();
  await continueToStep(page, 2);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Community center' }).click();
  await continueToStep(page, 3);
  await continueToStep(page, 4);
}

export async function chooseFromLibrary(page: Page, names: SampleMediaName[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles(names.map(getSampleMediaPath));
}

/** Changes the name in the open editor and returns to its review step. */
export async function changeShelterName(page: Page, name: string): Promise<void> {
  await getButton(page, 'Change: Name and details').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('What does it offer?')).toBeVisible();
  await getButton(page, 'Continue').click();
}
