import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { Divider } from 'react-native-paper';

import { getHardShadow, OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

export function CardDivider() {
  return <Divider style={styles.divider} />;
}

interface CardProps {
  /** Each element is a row, with a divider between rows. */
  children: ReactNode;
  isRaised?: boolean;
  role?: Role;
}

export function Card({ children, isRaised = false, role }: CardProps) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View
      role={role}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isRaised && { boxShadow: getHardShadow(colors.cardShadow, 5) },
      ]}
    >
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <CardDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH.thick, overflow: 'hidden' },
  divider: { height: OUTLINE_WIDTH.thin },
});
