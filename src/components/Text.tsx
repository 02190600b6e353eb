import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography, useTheme } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary text colour for `metadata` and `sectionLabel`. */
  color?: string;
  align?: 'center' | 'right';
  children: ReactNode;
}

/** Titles start large, so they grow less than body text when the user enlarges text. */
const TITLE_MAX_FONT_SCALE = 1.5;

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isSecondary = variant === 'metadata' || variant === 'sectionLabel';
  const isTitle = typography[variant].fontSize >= typography.sheetTitle.fontSize;
  const textColor = color ?? (isSecondary ? colors.secondaryText : colors.text);
  return (
    <PaperText
      maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : undefined}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
