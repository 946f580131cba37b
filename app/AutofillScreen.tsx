import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/session/StackScreen';
import { CapabilityRow } from '@/components/settings/CapabilityRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { updateSettings } from '@/lib/settings/updateSettings';

export function AutofillScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allowAutofill = useAppSelector((state) => state.settings.allowAutofill);
  const capabilities = useServices().inputPrivacy.getCapabilities();

  return (
    <StackScreen title={t('autofill.title')}>
      <ScrollContent>
        <Card isRaised>
          <SwitchRow
            title={t('autofill.allow')}
            description={t('autofill.allowText')}
            isOn={allowAutofill}
            onChange={(isOn) => dispatch(updateSettings({ allowAutofill: isOn }))}
          />
        </Card>
        <Section title={t('autofill.onThisPhone')}>
          {capabilities.map((capability) => (
            <CapabilityRow
              key={capability.channel}
              capability={capability}
              allowAutofill={allowAutofill}
            />
          ))}
        </Section>
        {capabilities.some(({ channel }) => channel === 'savedAccountNames') && (
          <AppText variant="caption" color="textMuted">
            {t('autofill.iosNote')}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {t('autofill.reloadNote')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
