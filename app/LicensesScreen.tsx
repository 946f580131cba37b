import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackScreen } from '@/components/session/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoSheet } from '@/components/ui/InfoSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LanguageContext } from '@/contexts/LanguageContext';
import libraries from '@/data/generated/licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openLibrary, setOpenLibrary] = useState<(typeof libraries)[number]>();
  const closeLicense = () => setOpenLibrary(undefined);

  const licenseSheet = openLibrary && (
    <InfoSheet isTitleVerbatim title={openLibrary.name} onDismiss={closeLicense}>
      <LanguageContext value="en">
        <View style={{ direction: 'ltr' }}>
          <AppText variant="caption" color="textMuted">
            {openLibrary.text || openLibrary.license}
          </AppText>
        </View>
      </LanguageContext>
    </InfoSheet>
  );

  return (
    <StackScreen title={t('about.licensesShortTitle')} overlay={licenseSheet}>
      <ScrollContent>
        <Card>
          {libraries.map((library) => (
            <ListRow
              hasChevron
              key={library.name}
              title={library.name}
              description={`${library.license} · ${library.version}`}
              onPress={() => setOpenLibrary(library)}
            />
          ))}
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
