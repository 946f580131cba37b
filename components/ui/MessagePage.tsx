import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { Heading } from './Heading';
import type { IconTileProps } from './IconTile';
import { Illustration } from './Illustration';
import { ScrollContent } from './ScrollContent';

interface MessagePageProps extends IconTileProps {
  title: string;
  /** The host or file name that the message is about. */
  subject?: string;
  description: string;
  /** The page's buttons. */
  children: ReactNode;
}

export function MessagePage({
  icon,
  fill,
  title,
  subject,
  description,
  children,
}: MessagePageProps) {
  const colors = useColors();
  const { isCompact, isSideBySide } = useLayout();
  const gap = isCompact ? SPACING.sm : SPACING.lg;
  useAnnouncement(title);

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <View style={[styles.message, isSideBySide ? styles.row : { gap }]}>
          <Illustration icon={icon} fill={fill} />
          <View style={[{ gap }, isSideBySide && styles.page]}>
            <Heading variant="headline">{title}</Heading>
            {subject !== undefined && (
              <AppText isVerbatim variant={isCompact ? 'bodyStrong' : 'lead'}>
                {subject}
              </AppText>
            )}
            <AppText color="textMuted">{description}</AppText>
          </View>
        </View>
      </ScrollContent>
      <Footer>{children}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  message: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxxl },
});
