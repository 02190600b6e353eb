import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AccordionProps {
  title: string;
  /** Shown under the title while the accordion is closed. */
  summary?: string;
  leading?: ReactNode;
  isInitiallyOpen?: boolean;
  /** Rendered only while the accordion is open. */
  children: ReactNode;
}

export function Accordion({
  title,
  summary,
  leading,
  isInitiallyOpen = false,
  children,
}: AccordionProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        {leading}
        <Column flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          {summary !== undefined && !isOpen && (
            <Text variant="metadata" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>
      {isOpen && (
        <Animated.View entering={FadeIn.duration(150)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 50,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  content: { paddingBottom: spacing.gutter, gap: spacing.cardGap },
});
