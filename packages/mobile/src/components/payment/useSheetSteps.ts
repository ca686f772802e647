// The payment sheet's stack of steps. The sheet is open while it has one.
import { useEffect, useState } from 'react';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useServices } from '../../hooks/useServices';

type SheetStep = 'summary' | 'cards' | 'addCard';

export function useSheetSteps(purchaseKey: string) {
  const { wallet } = useServices().stores;
  const isSignedIn = useIsSignedIn();
  const [steps, setSteps] = useState<SheetStep[]>([]);
  // A paid purchase can change its own key, such as the period of a renewal.
  const [keyAtOpening, setKeyAtOpening] = useState(purchaseKey);
  const step = isSignedIn ? steps.at(-1) : undefined;
  const openPurchaseKey = step ? keyAtOpening : null;

  useEffect(() => {
    if (openPurchaseKey === null) return;
    wallet.setState({ openPurchaseKey });
    return () => {
      wallet.setState({ openPurchaseKey: null });
    };
  }, [openPurchaseKey, wallet]);

  return {
    step,
    openPurchaseKey,
    canGoBack: steps.length > 1,
    openAtStep: (firstStep: SheetStep) => {
      setKeyAtOpening(purchaseKey);
      setSteps([firstStep]);
    },
    pushStep: (nextStep: SheetStep) => setSteps([...steps, nextStep]),
    popStep: () => setSteps(steps.slice(0, -1)),
    popCardSteps: () => setSteps(steps.filter(name => name === 'summary')),
    closeSheet: () => setSteps([]),
  };
}
