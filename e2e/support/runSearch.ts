import type { Page } from '@playwright/test';

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

export function getRunCards(page: Page, title: string | RegExp = /\d+ going/) {
  return page.getByRole('button', { name: title });
}

export function searchByName(page: Page, text: string) {
  return page.getByRole('searchbox', { name: /^Search runs/ }).fill(text);
}
