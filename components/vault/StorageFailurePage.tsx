import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { StorageFailure } from '@/lib/vault/storage/storageError';

const FAILURE_PAGES = {
  fileDamaged: {
    icon: 'broken-image',
    titleKey: 'viewer.damagedTitle',
    textKey: 'viewer.damagedText',
  },
  fileUnreadable: {
    icon: 'key-off',
    titleKey: 'viewer.unreadableTitle',
    textKey: 'viewer.unreadableText',
  },
  notEnoughSpace: {
    icon: 'disc-full',
    titleKey: 'viewer.noSpaceTitle',
    textKey: 'viewer.noSpaceText',
  },
  fileMissing: {
    icon: 'search-off',
    titleKey: 'viewer.unavailableTitle',
    textKey: 'notice.fileMissing',
  },
  keyStoreUnavailable: {
    icon: 'key',
    titleKey: 'viewer.unavailableTitle',
    textKey: 'notice.keyStoreUnavailable',
  },
  storageFailed: {
    icon: 'sd-card-alert',
    titleKey: 'viewer.unavailableTitle',
    textKey: 'notice.storageFailed',
  },
} as const;

interface StorageFailurePageProps {
  reason: StorageFailure;
  fileName?: string;
  onRetry: () => void;
  /** Offered instead of Retry if the file can never be opened. */
  onDelete?: () => void;
}

export function StorageFailurePage({
  reason,
  fileName,
  onRetry,
  onDelete,
}: StorageFailurePageProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, titleKey, textKey } = FAILURE_PAGES[reason];
  const isPermanent = reason === 'fileDamaged' || reason === 'fileUnreadable';

  return (
    <MessagePage
      icon={icon}
      fill={isPermanent ? 'dangerFill' : 'warning'}
      title={t(titleKey)}
      subject={fileName}
      description={t(textKey)}
    >
      {isPermanent && onDelete ? (
        <Button label={t('common.delete')} variant="danger" onPress={onDelete} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button label={t('common.goBack')} variant="outlined" onPress={navigation.goBack} />
    </MessagePage>
  );
}
