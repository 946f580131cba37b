import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title: string;
  /** The rows of the section's card. */
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
