import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the rider leaves a screen that has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action)
  );

  function discardInput() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      action={{
        label: t('common.discard.confirm'),
        variant: 'danger',
        onPress: discardInput,
      }}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
