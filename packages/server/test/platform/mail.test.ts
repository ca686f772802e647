import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpCatcher } from '../../dev/mailbox/smtpCatcher.js';
import { createLogger } from '../../src/integrations/logger.js';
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
  const config = { SMTP_URL: smtpUrl, MAIL_FROM: 'drumo@example.com' };
  return createSmtpMailer(config, createLogger('silent'));
}

/** Returns the URL of an SMTP server that answers every recipient with 550 and `reply`. */
async function startRejectingServer(reply) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(new Error(reply)),
  });
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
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

  it('does not fail for an address that does not exist', async () => {
    const smtpUrl = await startRejectingServer('5.1.1 User unknown');

    await expect(
      createMailer(smtpUrl).sendMessage(MESSAGE)
    ).resolves.toBeUndefined();
  });

  it('fails for a rejection that the operator can fix', async () => {
    const smtpUrl = await startRejectingServer('5.7.1 Relay access denied');

    await expect(createMailer(smtpUrl).sendMessage(MESSAGE)).rejects.toThrow(
      'responseCode 550'
    );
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
