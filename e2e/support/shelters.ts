import type { Locator, Page } from '@playwright/test';

import type { Fixtures } from './fixtures';

export function getShelterRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export function getShelterPin(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `Pin: ${name},` });
}

export async function searchPlace(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search a place' }).fill(query);
}

export async function getShelterLink(stack: Fixtures['stack'], name: string): Promise<string> {
  const [shelter] = await stack.query<{ id: string }>('SELECT id FROM shelters WHERE name = $1', [
    name,
  ]);
  return `nearhaven://shelters/${shelter?.id}`;
}

/** Waits until the offline cache on the device does, or does not, contain `name`. */
export async function waitForCachedShelter(
  page: Page,
  name: string,
  isCached = true,
): Promise<void> {
  await page.waitForFunction(
    expected =>
      Object.entries(localStorage).some(
        ([key, value]) => key.includes('shelterCache:chunk') && value.includes(expected.name),
      ) === expected.isCached,
    { name, isCached },
  );
}
