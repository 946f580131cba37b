import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/session/StackScreen';
import { FactRow } from '@/components/settings/FactRow';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { version } from '@/package.json';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <StackScreen title={t('about.shortTitle')}>
      <ScrollContent>
        <View style={styles.brand}>
          <Logo size={64} />
          <View style={styles.brandTexts}>
            <Wordmark />
            <AppText variant="caption" color="textMuted">
              {t('about.version', { version })}
            </AppText>
          </View>
        </View>
        <Callout title={t('welcome.limitTitle')} description={t('welcome.limitText')} />
        <Section title={t('about.protections')}>
          <FactRow name="welcome.wipe" />
          <FactRow name="welcome.lock" />
          <FactRow name="welcome.vault" />
          <FactRow name="about.screen" />
          <FactRow name="about.tracking" />
        </Section>
        <Section title={t('about.limits')}>
          <FactRow name="about.phishing" />
          <FactRow name="about.ios" />
          <FactRow name="about.clipboard" />
          <FactRow name="about.pin" />
        </Section>
        <Card>
          <ListRow
            hasChevron
            icon="code"
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  brandTexts: { flex: 1, alignItems: 'flex-start' },
});
