import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';

export function ScrollContent({ children }: PropsWithChildren) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.xl, paddingVertical: SPACING.lg },
});
