import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { isLoopbackUrl } from '../../helpers/isLoopbackUrl.js';
import type { Mailer } from './Mailer.js';

const SMTP_TIMEOUT_MS = 15_000;

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
});

/** Keeps only the codes: an SMTP reply quotes the recipient's address. */
function throwRedactedError(error: unknown): never {
  const { code, responseCode } = smtpErrorSchema.parse(error);
  throw new Error(
    `SMTP delivery failed with code ${code ?? 'none'} and responseCode ${responseCode ?? 'none'}`
  );
}

export function createSmtpMailer(config: {
  SMTP_URL: string;
  MAIL_FROM: string;
}): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    requireTLS: !isLoopbackUrl(config.SMTP_URL),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMessage({ recipient, ...content }) {
      await transport
        .sendMail({
          from: config.MAIL_FROM,
          to: { name: '', address: recipient },
          ...content,
        })
        .catch(throwRedactedError);
    },
  };
}
