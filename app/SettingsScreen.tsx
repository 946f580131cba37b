import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BIOMETRIC_ICONS } from '@/components/lock/biometricIcons';
import { StackScreen } from '@/components/session/StackScreen';
import { SettingsSheet, type SettingsSheetName } from '@/components/settings/SettingsSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getLanguage } from '@/data/languages';
import { SEARCH_ENGINES } from '@/data/searchEngines';
import type { RouteParameters } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAutofillSummary } from '@/hooks/useAutofillSummary';
import { updateSettings } from '@/lib/settings/updateSettings';

export function SettingsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParameters, 'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const biometricType = useAppSelector((state) => state.lock.biometricType);
  const autofillSummary = useAutofillSummary();
  const [sheetName, setSheetName] = useState<SettingsSheetName | undefined>(
    route.params?.initialSheet,
  );

  function handleBiometricChange(isEnabled: boolean) {
    if (isEnabled) navigation.navigate('BiometricSetup');
    else void dispatch(updateSettings({ biometricEnabled: false }));
  }

  return (
    <StackScreen
      title={t('settings.title')}
      overlay={
        sheetName && <SettingsSheet name={sheetName} onDismiss={() => setSheetName(undefined)} />
      }
    >
      <ScrollContent>
        <Section title={t('settings.privacy')}>
          <ListRow
            hasChevron
            icon="timer"
            title={t('timeout.title')}
            valueText={t(`timeout.option.${settings.sessionTimeoutSec}`)}
            onPress={() => setSheetName('timeout')}
          />
          <ListRow
            hasChevron
            icon="password"
            title={t('autofill.title')}
            valueText={t(`autofill.value.${autofillSummary}`)}
            onPress={() => navigation.navigate('Autofill')}
          />
          {biometricType && (
            <SwitchRow
              icon={BIOMETRIC_ICONS[biometricType]}
              title={t(`biometrics.${biometricType}.setting`)}
              isOn={settings.biometricEnabled}
              onChange={handleBiometricChange}
            />
          )}
          <ListRow
            hasChevron
            icon="dialpad"
            title={t('settings.changePin')}
            onPress={() => navigation.navigate('ChangePin')}
          />
        </Section>
        <Section title={t('settings.browser')}>
          <ListRow
            hasChevron
            icon="search"
            title={t('settings.searchEngine')}
            valueText={SEARCH_ENGINES[settings.searchEngine].name}
            onPress={() => setSheetName('searchEngine')}
          />
          <ListRow
            hasChevron
            icon="contrast"
            title={t('settings.theme')}
            valueText={t(`settings.${settings.theme}`)}
            onPress={() => setSheetName('theme')}
          />
          <ListRow
            hasChevron
            icon="translate"
            title={t('settings.language')}
            valueText={
              settings.language ? getLanguage(settings.language).nativeName : t('settings.system')
            }
            onPress={() => navigation.navigate('Language')}
          />
        </Section>
        <Section title={t('settings.more')}>
          <ListRow
            hasChevron
            icon="info"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            isDestructive
            icon="delete-forever"
            title={t('vault.deleteAll')}
            onPress={() => setSheetName('deleteAll')}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
