import { expect } from '@playwright/test';
import { createApiClient } from './apiClient';

/** Waits for a mail to `recipient`, and returns the `drumo://` form of its link. */
export async function waitForMailedLink(
  recipient: string,
  purpose: 'sign-in' | 'confirm-email'
): Promise<string> {
  async function findLink() {
    const { items } = await createApiClient().get<{
      items: { appLink?: string }[];
    }>(`/dev/mailbox?recipient=${encodeURIComponent(recipient)}`);
    const prefix = `drumo://links/${purpose}`;
    return items.find(mail => mail.appLink?.startsWith(prefix))?.appLink ?? '';
  }

  await expect.poll(findLink).not.toBe('');
  return findLink();
}
