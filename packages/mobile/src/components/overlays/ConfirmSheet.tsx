import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** While `action.isLoading`, the sheet cannot be dismissed. */
  action: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  action,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button {...action} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={action.isLoading}
        onPress={sheetProps.onClose}
      />
    </>
  );

  return (
    <Sheet isDismissible={!action.isLoading} footer={footer} {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
