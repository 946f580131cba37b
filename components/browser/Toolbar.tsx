import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/session/TopBar';
import { AppText } from '@/components/ui/AppText';
import { FlatPressable } from '@/components/ui/FlatPressable';
import { IconButton } from '@/components/ui/IconButton';
import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectTabCount } from '@/lib/browser/selectors';

import { AddressField, type AddressFieldProps } from './AddressField';

interface ToolbarProps extends AddressFieldProps {
  isMenuOpen: boolean;
  onMenuPress: () => void;
  onTabsPress: () => void;
}

export function Toolbar({ isMenuOpen, onMenuPress, onTabsPress, ...addressProps }: ToolbarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { languageTag } = useLanguage();
  const tabCount = useAppSelector(selectTabCount);

  return (
    <TopBar>
      {addressProps.draft === null ? (
        <>
          <IconButton
            label={t('browser.menu')}
            icon="menu"
            aria-expanded={isMenuOpen}
            onPress={onMenuPress}
          />
          <FlatPressable aria-label={t('tabs.count', { count: tabCount })} onPress={onTabsPress}>
            <View style={[styles.tabCount, { borderColor: colors.text }]}>
              <AppText variant="badge" fontSize={13} maxFontScale={MAX_CONTROL_FONT_SCALE}>
                {tabCount.toLocaleString(languageTag)}
              </AppText>
            </View>
          </FlatPressable>
        </>
      ) : (
        <View style={styles.editingMargin} />
      )}
      <AddressField {...addressProps} />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  tabCount: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 6,
    borderWidth: OUTLINE_WIDTH.thin,
  },
  editingMargin: { width: SPACING.sm },
});
