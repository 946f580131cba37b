import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/session/StackScreen';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getLanguage, LANGUAGE_TAGS } from '@/data/languages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { updateSettings } from '@/lib/settings/updateSettings';

const LANGUAGE_OPTIONS = LANGUAGE_TAGS.map((tag) => ({
  value: tag,
  title: getLanguage(tag).nativeName,
}));

export function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector((state) => state.settings.language);

  return (
    <StackScreen title={t('settings.language')}>
      <ScrollContent>
        <RadioGroup
          options={[{ value: null, title: t('settings.system') }, ...LANGUAGE_OPTIONS]}
          selectedValue={selectedLanguage}
          onSelect={(language) => dispatch(updateSettings({ language }))}
        />
      </ScrollContent>
    </StackScreen>
  );
}
