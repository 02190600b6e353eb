import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSidePanel } from '../navigation/SidePanel';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

function MenuButton({ isFloating }: { isFloating?: boolean }) {
  const { openPanel } = useSidePanel();
  return <IconButton icon="menu" label="Open menu" isFloating={isFloating} onPress={openPanel} />;
}

const BACK_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Go back' },
  close: { icon: 'close', label: 'Close form' },
} as const;

interface NavigationButtonProps {
  /** `menu` for a screen of the side panel, `back` for a detail screen, `close` for a form. */
  kind: 'menu' | 'back' | 'close';
  isFloating?: boolean;
}

export function NavigationButton({ kind, isFloating }: NavigationButtonProps) {
  const navigation = useNavigation();
  if (kind === 'menu') return <MenuButton isFloating={isFloating} />;
  return <IconButton {...BACK_BUTTONS[kind]} isFloating={isFloating} onPress={navigation.goBack} />;
}

interface HeaderProps {
  leading: NavigationButtonProps['kind'];
  title?: ReactNode;
  trailing?: ReactNode;
  /** Controls that stay fixed under the title, such as a filter. */
  children?: ReactNode;
}

export function Header({ leading, title, trailing, children }: HeaderProps) {
  return (
    <Column gap={spacing.cardGap} style={styles.header}>
      <Row gap={12}>
        <NavigationButton kind={leading} />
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
