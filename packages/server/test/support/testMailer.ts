import type { MailMessage } from '../../src/integrations/mail/Mailer.js';

export function createTestMailer() {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMessage(message: MailMessage) {
      messages.push(message);
      return Promise.resolve();
    },
    /** Returns the link in the most recent message to `recipient`. */
    getLastLink(recipient: string): URL {
      const message = messages.findLast(item => item.recipient === recipient);
      const link = message?.text.match(/https?:\/\/\S+/)?.[0];
      if (!link) throw new Error(`No message to ${recipient} has a link`);
      return new URL(link);
    },
  };
}
