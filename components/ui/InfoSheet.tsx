import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Footer } from './Footer';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that OK closes. */
export function InfoSheet(sheetProps: Omit<SheetProps, 'footer'>) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Footer>
          <Button label={t('common.ok')} onPress={sheetProps.onDismiss} />
        </Footer>
      }
    />
  );
}
