import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpCatcher } from '../../dev/mailbox/smtpCatcher.js';
import { createSmtpMailer } from '../../src/integrations/mail/smtpMailer.js';
import { renderMail } from '../../src/views/renderMail.js';

const MESSAGE = {
  recipient: 'ana@example.com',
  ...renderMail({
    language: 'ro',
    subject: 'Chitanța ta',
    paragraphs: ['<b>Ana</b>'],
  }),
};

function createMailer(smtpUrl) {
  return createSmtpMailer({
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'drumo@example.com',
  });
}

describe('renderMail', () => {
  it('escapes text in the HTML part', () => {
    expect(MESSAGE.html).toContain('<p>&lt;b&gt;Ana&lt;/b&gt;</p>');
  });
});

describe('SMTP mailer', () => {
  it('delivers a message with Romanian letters', async () => {
    const catcher = await startSmtpCatcher();
    onTestFinished(catcher.stopCatcher);

    await createMailer(catcher.url).sendMessage(MESSAGE);

    expect(catcher.caughtMails).toMatchObject([
      { recipient: 'ana@example.com', mail: { subject: 'Chitanța ta' } },
    ]);
  });

  it('reports a failure by its codes alone', async () => {
    const catcher = await startSmtpCatcher();
    await catcher.stopCatcher();

    await expect(
      createMailer(catcher.url).sendMessage(MESSAGE)
    ).rejects.toThrow(
      /^SMTP delivery failed with code E[A-Z]+ and responseCode none$/
    );
  });
});
