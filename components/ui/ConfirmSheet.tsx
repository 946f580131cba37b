import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Footer } from './Footer';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** A sheet with one action and Cancel. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isDestructive,
  isConfirmDisabled,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Footer>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={t('common.cancel')} variant="outlined" onPress={sheetProps.onDismiss} />
        </Footer>
      }
    />
  );
}
