import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';
import { ButtonLink } from './Links';
import { parseButtonLink, type Link } from './nodes';

/** Breaks a line of text at its button links, which are too tall to stand inside a Text. */
export function TextWithButtons({ node, children }: { node: ASTNode; children: ReactNode[] }) {
  const parts: (Link | ReactNode[])[] = [];
  node.children.forEach((childNode, index) => {
    const link = parseButtonLink(childNode, node);
    const lastPart = parts.at(-1);
    if (link) parts.push(link);
    else if (Array.isArray(lastPart)) lastPart.push(children[index]);
    else parts.push([children[index]]);
  });

  return (
    <Row wrap gap={4}>
      {parts.map((part, index) =>
        Array.isArray(part) ? (
          <Text key={index} style={styles.textPart}>
            {part}
          </Text>
        ) : (
          <ButtonLink key={index} link={part} />
        ),
      )}
    </Row>
  );
}

export function ListItem({ marker, children }: { marker: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Row align="flex-start" gap={10}>
      <Text aria-hidden variant="bodyStrong" color={colors.primary}>
        {marker}
      </Text>
      <Column flex={1} gap={6}>
        {children}
      </Column>
    </Row>
  );
}

/** A block with a line down its side, for quotations and contact details. */
export function IndentedBlock({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Column gap={6} style={[styles.indentedBlock, { borderColor: colors.divider }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  textPart: { maxWidth: '100%' },
  indentedBlock: { paddingLeft: 12, borderLeftWidth: 2 },
});
