import type { Page } from 'playwright-core';

const DIRECTORY_CODE = ['DirectoryScreen', 'TenantDetailScreen', 'FloorPlanScreen', 'ZoomSurface'];

/** Cuts the connection once the app has, by itself, fetched the directory's code and every address that holds one of these parts. */
export async function goOfflineAfter(page: Page, ...parts: string[]): Promise<void> {
  await page.waitForFunction(
    wanted => wanted.every(part => performance.getEntriesByType('resource').some(({ name }) => name.includes(part))),
    [...DIRECTORY_CODE, ...parts]
  );
  await page.context().setOffline(true);
}
