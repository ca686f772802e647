import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  recipient: string;
  mail: ParsedMail;
}

/** Starts an SMTP server on a free loopback port that keeps mail in memory. */
export async function startSmtpCatcher() {
  const caughtMails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          caughtMails.push({ recipient: address, mail });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error =>
    console.warn(`SMTP catcher: ${error.message}`)
  );
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    caughtMails,
    stopCatcher: () =>
      new Promise<void>(resolve => {
        smtpServer.close(resolve);
      }),
  };
}
