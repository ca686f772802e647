import { OperatorError } from '../errors/OperatorError.js';
import { parseAmountMinor } from '../helpers/parseAmount.js';
import { refundOrder } from '../services/fulfilment/refundOrder.js';
import { formatMoney } from '../views/formatters.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run refund:order -- <order id or receipt number> [amount in RON]';

function readArguments() {
  const [reference, amountText, ...extraArguments] = process.argv.slice(2);
  if (!reference || extraArguments.length > 0) throw new OperatorError(USAGE);
  if (amountText === undefined) return { reference };

  const amountMinor = parseAmountMinor(amountText);
  if (amountMinor === undefined) {
    throw new OperatorError(
      `amount is "${amountText}", expected a value such as 4.50\n${USAGE}`
    );
  }
  return { reference, amountMinor };
}

await runDatabaseCommand(async database => {
  const { order, amountMinor } = await refundOrder(database, {
    ...readArguments(),
    now: new Date(),
  });
  const remainingMinor = order.chargedMinor - order.refundedMinor;
  console.log(
    `Queued a refund of ${formatMoney(amountMinor, 'en')} for order ${order.id}; ${formatMoney(remainingMinor, 'en')} remains paid`
  );
});
