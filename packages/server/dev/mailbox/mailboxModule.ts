import { z } from 'zod';
import { NotFoundError } from '../../src/errors/ApiError.js';
import { html } from '../../src/views/html.js';
import { HTML_CONTENT_TYPE } from '../../src/views/renderPage.js';
import type { DevModule } from '../DevModule.js';
import { PREVIEW_URL } from '../previewUrl.js';
import type { CaughtMail } from './smtpCatcher.js';

const LISTED_MAIL_COUNT = 10;

const indexParamsSchema = z.object({ index: z.coerce.number().int() });

function describeMail({ recipient, mail }: CaughtMail, index: number) {
  const link = mail.text?.match(/https?:\/\/\S+/)?.[0];
  const appPath = link?.match(/links\/.+/)?.[0];
  return {
    index,
    recipient,
    subject: mail.subject,
    text: mail.text,
    link,
    appLink: appPath && `drumo://${appPath}`,
    attachmentName: mail.attachments[0]?.filename,
  };
}

function renderMailItem(mail: ReturnType<typeof describeMail>) {
  const mailPath = `/dev/mailbox/${mail.index}`;
  const previewUrl =
    mail.appLink && `${PREVIEW_URL}/?link=${encodeURIComponent(mail.appLink)}`;
  return html`<li>
    <a href="${mailPath}">${mail.subject}</a> to ${mail.recipient}
    ${previewUrl && html`· <a href="${previewUrl}">open in the preview</a>`}
    ${
      mail.attachmentName &&
      html`· <a href="${mailPath}/attachment">${mail.attachmentName}</a>`
    }
  </li>`;
}

export function createMailboxModule(caughtMails: CaughtMail[]): DevModule {
  const listMails = () => caughtMails.map(describeMail).reverse();

  function getMail(index: number) {
    const mail = caughtMails[index]?.mail;
    if (!mail)
      throw new NotFoundError('not_found', `No mail at index ${index}`);
    return mail;
  }

  return {
    registerRoutes(api) {
      api.get(
        '/mailbox',
        { schema: { querystring: z.object({ recipient: z.string() }) } },
        ({ query }) => ({
          items: listMails().filter(mail => mail.recipient === query.recipient),
        })
      );
      api.get(
        '/mailbox/:index',
        { schema: { params: indexParamsSchema } },
        ({ params }, reply) =>
          reply.type(HTML_CONTENT_TYPE).send(getMail(params.index).html)
      );
      api.get(
        '/mailbox/:index/attachment',
        { schema: { params: indexParamsSchema } },
        ({ params }, reply) => {
          const [attachment] = getMail(params.index).attachments;
          return reply.type('application/pdf').send(attachment?.content);
        }
      );
    },
    renderControls() {
      const mails = listMails().slice(0, LISTED_MAIL_COUNT);
      return html`<h2>Mailbox</h2>
        ${mails.length === 0 && html`<p>No mail yet. Reload to check.</p>`}
        <ul>
          ${mails.map(renderMailItem)}
        </ul>`;
    },
  };
}
