import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSidePanel } from '../navigation/SidePanel';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function MenuButton({ isFloating }: { isFloating?: boolean }) {
  const { openPanel } = useSidePanel();
  return <IconButton icon="menu" label="Open menu" isFloating={isFloating} onPress={openPanel} />;
}

interface HeaderProps {
  /** `menu` for a screen of the side panel, `back` for a detail screen, `close` for a form. */
  leading: 'menu' | 'back' | 'close';
  title?: ReactNode;
  trailing?: ReactNode;
  /** Controls that stay fixed under the title, such as a filter. */
  children?: ReactNode;
}

export function Header({ leading, title, trailing, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Column gap={spacing.cardGap} style={styles.header}>
      <Row gap={12}>
        {leading === 'menu' && <MenuButton />}
        {leading === 'back' && (
          <IconButton icon="arrow-left" label="Go back" onPress={navigation.goBack} />
        )}
        {leading === 'close' && (
          <IconButton icon="close" label="Close form" onPress={navigation.goBack} />
        )}
        <Column flex={1}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={leading === 'menu' ? 'pageTitle' : 'sheetTitle'}
              numberOfLines={2}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: 8, paddingBottom: spacing.cardGap },
});
