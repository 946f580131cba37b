import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { wipeSession } from '@/lib/session/wipeSession';

/** The bar of every screen behind the lock. It ends with the wipe button. */
export function TopBar({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();

  return (
    <View style={[styles.bar, { borderColor: colors.outline }]}>
      <View style={styles.content}>{children}</View>
      <RaisedPressable
        aria-label={t('wipe.button')}
        onPress={() => dispatch(wipeSession('manual'))}
        style={[styles.wipeButton, { backgroundColor: colors.primary, borderColor: colors.onFill }]}
      >
        <Icon name="cleaning-services" color="onPrimary" />
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingTop: 6,
    paddingBottom: 10,
    borderBottomWidth: OUTLINE_WIDTH.thick,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  wipeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: OUTLINE_WIDTH.thin,
  },
});
