import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { SEARCH_ENGINES } from '@/data/searchEngines';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { MAX_ADDRESS_LENGTH, parseAddressInput } from '@/lib/browser/parseAddressInput';

interface AddressActionProps {
  draft: string;
  onSubmit: () => void;
  onDismiss: () => void;
}

/** Covers the page while the address is edited, with one row that says what Enter will do. */
export function AddressAction({ draft, onSubmit, onDismiss }: AddressActionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const engineName = useAppSelector((state) => SEARCH_ENGINES[state.settings.searchEngine].name);
  const address = draft.length > MAX_ADDRESS_LENGTH ? null : parseAddressInput(draft);
  const isSearch = address?.type === 'search';

  return (
    <Overlay onDismiss={onDismiss} style={{ backgroundColor: colors.background }}>
      <View style={styles.column}>
        {address === null && <ErrorText text={t('notice.addressTooLong')} />}
        {address !== null && address.type !== 'empty' && (
          <Card isRaised>
            <ListRow
              isTitleVerbatim
              leading={
                isSearch ? (
                  <IconTile icon="search" fill="accent" />
                ) : (
                  <IconTile icon="public" fill="success" />
                )
              }
              title={isSearch ? address.query : address.url}
              description={
                isSearch ? t('browser.searchWith', { engine: engineName }) : t('browser.openSite')
              }
              trailing={<Icon name="arrow-forward" />}
              onPress={onSubmit}
            />
          </Card>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, marginTop: SPACING.lg },
});
