import { expect, type Locator, type Page } from '@playwright/test';

export function getColumn(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getCard(scope: Page | Locator, title: string): Locator {
  return scope.getByTestId('board-card').filter({ hasText: title });
}

export function getTableRow(page: Page, title: string): Locator {
  return page.getByTestId('table-row').filter({ hasText: title });
}

export async function selectView(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Compares titles from top to bottom. A recycling list's document order is arbitrary. */
export async function expectTitleOrder(items: Locator, expectedTitles: string[]): Promise<void> {
  const readTitles = () =>
    items.evaluateAll((elements: HTMLElement[]) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((element) => element.innerText.split('\n')[0]),
    );
  await expect.poll(readTitles).toEqual(expectedTitles);
}

export async function expectColumnTitles(
  page: Page,
  name: string,
  titles: string[],
): Promise<void> {
  await expectTitleOrder(getColumn(page, name).getByTestId('board-card'), titles);
}
