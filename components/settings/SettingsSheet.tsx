import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/components/vault/DeleteSheet';
import { useServices } from '@/contexts/ServicesContext';
import { SEARCH_ENGINE_IDS, SEARCH_ENGINES } from '@/data/searchEngines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { SESSION_TIMEOUTS_SEC, THEME_NAMES } from '@/lib/settings/settingsRecord';
import { deleteAllItems } from '@/lib/vault/deleteItems';

import { OptionSheet } from './OptionSheet';

export type SettingsSheetName = 'timeout' | 'searchEngine' | 'theme' | 'deleteAll';

interface SettingsSheetProps {
  name: SettingsSheetName;
  onDismiss: () => void;
}

export function SettingsSheet({ name, onDismiss }: SettingsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSaveDialogExternal } = useServices().fileStore;

  switch (name) {
    case 'timeout':
      return (
        <OptionSheet
          settingName="sessionTimeoutSec"
          title={t('timeout.title')}
          description={t('timeout.text')}
          options={SESSION_TIMEOUTS_SEC.map((value) => ({
            value,
            title: t(`timeout.option.${value}`),
            description: value === 0 && isSaveDialogExternal ? t('timeout.pickerNote') : undefined,
          }))}
          onDismiss={onDismiss}
        />
      );
    case 'searchEngine':
      return (
        <OptionSheet
          settingName="searchEngine"
          title={t('settings.searchEngine')}
          options={SEARCH_ENGINE_IDS.map((value) => ({ value, title: SEARCH_ENGINES[value].name }))}
          onDismiss={onDismiss}
        />
      );
    case 'theme':
      return (
        <OptionSheet
          settingName="theme"
          title={t('settings.theme')}
          options={THEME_NAMES.map((value) => ({ value, title: t(`settings.${value}`) }))}
          onDismiss={onDismiss}
        />
      );
    case 'deleteAll':
      return (
        <DeleteSheet
          title={t('vault.deleteAllTitle')}
          onDelete={() => dispatch(deleteAllItems())}
          onDismiss={onDismiss}
        />
      );
  }
}
