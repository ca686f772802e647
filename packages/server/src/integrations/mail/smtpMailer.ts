import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isLoopbackUrl } from '../../helpers/isLoopbackUrl.js';
import type { Mailer } from './Mailer.js';

const SMTP_TIMEOUT_MS = 15_000;

/** RFC 3463 codes for a mailbox or domain that does not exist, which no retry changes. */
const UNKNOWN_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
  response: z.string().catch(''),
});

/** Reports only the codes: an SMTP reply quotes the recipient's address. */
function handleDeliveryError(error: unknown, logger: Logger): void {
  const { code, responseCode, response } = smtpErrorSchema.parse(error);
  if (UNKNOWN_RECIPIENT_PATTERN.test(response)) {
    logger.warn('Mail discarded: the SMTP server reports an unknown recipient');
    return;
  }
  throw new Error(
    `SMTP delivery failed with code ${code ?? 'none'} and responseCode ${responseCode ?? 'none'}`
  );
}

export function createSmtpMailer(
  config: { SMTP_URL: string; MAIL_FROM: string },
  logger: Logger
): Mailer {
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
        .catch((error: unknown) => handleDeliveryError(error, logger));
    },
  };
}
