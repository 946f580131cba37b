import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { FlatPressable } from '@/components/ui/FlatPressable';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { noticeDismissed, type Notice } from '@/lib/notices/noticeSlice';

const SUCCESS_NOTICE_TYPES: Notice['type'][] = ['downloadSaved', 'exportSaved', 'pinChanged'];
const SUCCESS_NOTICE_TIMEOUT_MS = 8000;

/** The focused screen's notice. A failure stays until it is closed; a success also times out. */
export function NoticeBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const notice = useAppSelector((state) => (isFocused ? state.notice.current : null));
  const isSuccess = notice !== null && SUCCESS_NOTICE_TYPES.includes(notice.type);
  const text = notice ? t(`notice.${notice.type}`) : undefined;
  useAnnouncement(text);

  useEffect(() => {
    if (!isSuccess) return;
    const timeoutId = setTimeout(() => dispatch(noticeDismissed()), SUCCESS_NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, isSuccess, notice]);

  function openItem(itemId: string) {
    dispatch(noticeDismissed());
    navigation.navigate('Viewer', { itemId });
  }

  if (notice === null) return null;
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: isSuccess ? colors.success : colors.warning,
          borderColor: colors.onFill,
        },
        // The bar takes over the bottom inset that the screen's content already has.
        { marginTop: -bottom, paddingBottom: bottom },
      ]}
    >
      <View style={styles.message}>
        <Icon name={isSuccess ? 'check-circle' : 'error'} color="onFill" />
        <AppText role="alert" variant="bodyStrong" fontSize={14} color="onFill" style={styles.text}>
          {text}
        </AppText>
      </View>
      {notice.type === 'downloadSaved' && (
        <FlatPressable
          aria-label={t('common.open')}
          onPress={() => openItem(notice.itemId)}
          style={styles.action}
        >
          <AppText variant="button" color="onFill">
            {t('common.open')}
          </AppText>
        </FlatPressable>
      )}
      <IconButton
        label={t('common.close')}
        icon="close"
        color="onFill"
        onPress={() => dispatch(noticeDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: OUTLINE_WIDTH.thick,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: { flex: 1 },
  action: { paddingHorizontal: SPACING.xs },
});
