import type { Language } from '../../config/language.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { formatMoney } from '../formatters.js';
import type { MailContent } from '../renderMail.js';

export function buildRefundMail(
  language: Language,
  order: Pick<OrderRow, 'status' | 'lines'>,
  amountMinor: number
): MailContent {
  const amount = formatMoney(amountMinor, language);
  const items = order.lines.map(line => line.description[language]).join(', ');
  const hasFailed = order.status === 'failed';
  const texts = {
    en: {
      subject: `We're refunding ${amount}`,
      paragraphs: [
        hasFailed
          ? `Your card was charged for “${items}”, but the purchase didn't go through, so we're sending the money back.`
          : `We're sending back ${amount} for “${items}”.`,
        'It goes to the card you paid with. Your bank may take a few working days to show it.',
      ],
    },
    ro: {
      subject: `Îți returnăm ${amount}`,
      paragraphs: [
        hasFailed
          ? `Cardul tău a fost debitat pentru „${items}”, dar cumpărarea nu s-a finalizat, așa că îți trimitem banii înapoi.`
          : `Îți trimitem înapoi ${amount} pentru „${items}”.`,
        'Banii ajung pe cardul cu care ai plătit. Poate dura câteva zile lucrătoare până îi vezi în cont.',
      ],
    },
  };
  return { language, ...texts[language] };
}

export function buildReceiptMail(
  language: Language,
  receipt: { number: string; totalMinor: number }
): MailContent {
  const total = formatMoney(receipt.totalMinor, language);
  const texts = {
    en: {
      subject: `Your receipt ${receipt.number}`,
      paragraphs: [`The receipt for your payment of ${total} is attached.`],
    },
    ro: {
      subject: `Chitanța ta ${receipt.number}`,
      paragraphs: [`Găsești atașată chitanța pentru plata de ${total}.`],
    },
  };
  return { language, ...texts[language] };
}
