import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAutofillSummary } from '@/hooks/useAutofillSummary';

export function BlankTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCompact, isSideBySide } = useLayout();
  const sessionTimeoutSec = useAppSelector((state) => state.settings.sessionTimeoutSec);
  const autofillSummary = useAutofillSummary();

  return (
    <ScrollContent>
      <View style={[styles.brand, isSideBySide && styles.row]}>
        <Logo size={isCompact ? 80 : 112} />
        <View style={styles.brandTexts}>
          <Wordmark />
          <AppText color="textMuted" isCentered>
            {t('browser.tagline')}
          </AppText>
        </View>
      </View>
      <Card isRaised>
        <ListRow
          hasChevron
          leading={<IconTile icon="timer" fill="secondary" />}
          title={t('browser.timeoutTitle')}
          description={t(`timeout.summary.${sessionTimeoutSec}`)}
          onPress={() => navigation.navigate('Settings', { initialSheet: 'timeout' })}
        />
        <ListRow
          hasChevron
          leading={
            <IconTile
              icon="password"
              fill={autofillSummary === 'keptOut' ? 'success' : 'warning'}
            />
          }
          title={t(`autofill.summary.${autofillSummary}`)}
          description={t('autofill.details')}
          onPress={() => navigation.navigate('Autofill')}
        />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  brandTexts: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row' },
});
