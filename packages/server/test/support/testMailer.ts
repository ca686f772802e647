import type { MailMessage } from '../../src/integrations/mail/Mailer.js';

export function createTestMailer() {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMessage(message: MailMessage) {
      messages.push(message);
      return Promise.resolve();
    },
    /** Returns the most recent link that was mailed to `recipient`. */
    getLastLink(recipient: string): URL {
      const link = messages
        .filter(message => message.recipient === recipient)
        .flatMap(message => message.text.match(/https?:\/\/\S+/) ?? [])
        .at(-1);
      if (!link) throw new Error(`No message to ${recipient} has a link`);
      return new URL(link);
    },
  };
}
