import { PaymentMethodsScreen } from '../../screens/wallet/PaymentMethodsScreen';
import { ReceiptScreen } from '../../screens/wallet/ReceiptScreen';
import { ReceiptsScreen } from '../../screens/wallet/ReceiptsScreen';
import { Stack } from '../Stack';

export const walletScreens = (
  <>
    <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
    <Stack.Screen name="Receipts" component={ReceiptsScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
  </>
);
