import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface IconRowProps {
  icon: IconName;
  tone?: Tone;
  align?: 'center' | 'flex-start';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An IconTile beside text that wraps. */
export function IconRow({ icon, tone, align, style, children }: IconRowProps) {
  return (
    <Row gap={12} align={align} style={style}>
      <IconTile name={icon} tone={tone} />
      <Column flex={1}>{children}</Column>
    </Row>
  );
}
