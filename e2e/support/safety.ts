import type { Page } from '@playwright/test';
import type { ReportTargetType } from '../../src/api/generated';
import { callApi, type TestUser } from './api';
import { getButton } from './fixtures';

export function postRunComment(user: TestUser, runId: string, text: string) {
  return callApi(user, 'POST', `/runs/${runId}/comments`, {
    clientId: 'e2e-comment',
    text,
  });
}

export function createReport(
  user: TestUser,
  targetType: ReportTargetType,
  targetId: string,
) {
  return callApi(user, 'POST', '/reports', {
    targetType,
    targetId,
    reason: 'spam',
  });
}

/** Opens the actions of the report whose content is text. Other tests share the queue. */
export function openReportActions(page: Page, text: string) {
  return page
    .locator('div')
    .filter({ hasText: text })
    .filter({ has: getButton(page, 'Take action') })
    .last()
    .getByRole('button', { name: 'Take action' })
    .click();
}
