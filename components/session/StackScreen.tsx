import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackHandler } from '@/hooks/useBackHandler';

import { NoticeBar } from './NoticeBar';
import { TopBar } from './TopBar';

// A component of its own, so that its Back handler is registered before that of an open sheet.
function BackButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useBackHandler(navigation.goBack, useIsFocused());

  return <IconButton label={t('common.back')} icon="arrow-back" onPress={navigation.goBack} />;
}

interface StackScreenProps extends Omit<ScreenProps, 'topBar' | 'bottomBar'> {
  title: string;
  /** True if `title` is a file name, which keeps its letter case. */
  isTitleVerbatim?: boolean;
}

/** A screen above the browser, with a back button and a title. */
export function StackScreen({ title, isTitleVerbatim = false, ...screenProps }: StackScreenProps) {
  const titleWidth = useLayout().contentWidth - 2 * TOUCH_TARGET_SIZE;

  return (
    <Screen
      {...screenProps}
      bottomBar={<NoticeBar />}
      topBar={
        <TopBar>
          <BackButton />
          {isTitleVerbatim ? (
            <AppText
              isVerbatim
              role="heading"
              variant="bodyStrong"
              fontSize={18}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.title}
            >
              {title}
            </AppText>
          ) : (
            <Heading variant="title" availableWidth={titleWidth} style={styles.title}>
              {title}
            </Heading>
          )}
        </TopBar>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
