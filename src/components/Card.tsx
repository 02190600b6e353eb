import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing, useTheme } from '../theme';
import { Text } from './Text';

interface CardProps {
  title?: string;
  isHero?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, isHero, style, children }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, isHero && styles.hero, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.gutter, gap: 8 },
  hero: { borderRadius: radii.heroCard, padding: 20, gap: spacing.cardGap },
  list: { paddingVertical: 2, gap: 0 },
});
