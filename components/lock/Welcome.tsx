import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '@/components/settings/FactRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

interface WelcomeProps {
  onContinue: () => void;
}

export function Welcome({ onContinue }: WelcomeProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <ScrollContent>
      <View style={styles.brand}>
        <Logo size={isCompact ? 56 : 76} />
        <Wordmark />
      </View>
      <AppText variant={isCompact ? 'bodyStrong' : 'lead'}>{t('welcome.lead')}</AppText>
      <View style={styles.facts}>
        <Card isRaised>
          <FactRow name="welcome.wipe" />
          <FactRow name="welcome.lock" />
          <FactRow name="welcome.vault" />
        </Card>
        <Callout title={t('welcome.limitTitle')} description={t('welcome.limitText')} />
      </View>
      {/* It scrolls with the content, so nobody reaches it without passing the limits. */}
      <Button label={t('pin.create')} onPress={onContinue} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm },
  facts: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
});
