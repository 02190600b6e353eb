import { Fragment } from 'react';
import { StyleSheet, Text as NativeText, type TextStyle } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';
import { Divider } from 'react-native-paper';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { fontFamilies, type typography } from '../../../theme';
import { IndentedBlock, ListItem, TextWithButtons } from './Blocks';
import { InlineLink } from './Links';
import { getPlainText, hasButtonLink, parseLink } from './nodes';

const styles = StyleSheet.create({
  heading: { marginTop: 10, marginBottom: -2 },
  strong: { fontFamily: fontFamilies.bold },
  emphasis: { fontFamily: fontFamilies.medium, fontStyle: 'italic' },
});

function createHeadingRule(variant: keyof typeof typography): RenderFunction {
  return function renderHeading(node) {
    return (
      <Text
        key={node.key}
        role="heading"
        variant={variant}
        style={node.index > 0 && styles.heading}
      >
        {getPlainText(node)}
      </Text>
    );
  };
}

function createSpanRule(style: TextStyle): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <NativeText key={node.key} style={style}>
        {children}
      </NativeText>
    );
  };
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderRows: RenderFunction = (node, children) => (
  <Column key={node.key} gap={6}>
    {children}
  </Column>
);

const renderTableCell: RenderFunction = (node, children) => (
  <Column key={node.key} flex={1}>
    {children}
  </Column>
);

const renderLink: RenderFunction = (node, children) => {
  const link = parseLink(node);
  if (!link) return <Fragment key={node.key}>{children}</Fragment>;
  return (
    <InlineLink key={node.key} url={link.url}>
      {children}
    </InlineLink>
  );
};

/** A list with button links is a contact block, in which bullets would not line up. */
const renderBulletList: RenderFunction = (node, children) => {
  if (hasButtonLink(node)) return <IndentedBlock key={node.key}>{children}</IndentedBlock>;
  return (
    <Column key={node.key} gap={6}>
      {children.map((item, index) => (
        <ListItem key={index} marker="•">
          {item}
        </ListItem>
      ))}
    </Column>
  );
};

const renderOrderedList: RenderFunction = (node, children) => {
  const firstNumber = Number(node.attributes.start ?? 1);
  return (
    <Column key={node.key} gap={6}>
      {children.map((item, index) => (
        <ListItem key={index} marker={`${firstNumber + index}.`}>
          {item}
        </ListItem>
      ))}
    </Column>
  );
};

const renderTextGroup: RenderFunction = (node, children, [parent]) => {
  if (hasButtonLink(node))
    return (
      <TextWithButtons key={node.key} node={node}>
        {children}
      </TextWithButtons>
    );
  return (
    <Text key={node.key} variant={parent?.type === 'th' ? 'bodyStrong' : 'body'}>
      {children}
    </Text>
  );
};

/** Draws Markdown with the app's own components. */
export const markdownRules: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap={10}>
      {children}
    </Column>
  ),
  heading1: createHeadingRule('cardTitle'),
  heading2: createHeadingRule('cardTitle'),
  heading3: createHeadingRule('sectionLabel'),
  heading4: createHeadingRule('bodyStrong'),
  heading5: createHeadingRule('metadataStrong'),
  heading6: createHeadingRule('metadataStrong'),
  paragraph: (node, children) => <Column key={node.key}>{children}</Column>,
  blockquote: (node, children) => <IndentedBlock key={node.key}>{children}</IndentedBlock>,
  hr: (node) => <Divider key={node.key} />,
  bullet_list: renderBulletList,
  ordered_list: renderOrderedList,
  list_item: renderChildren,
  table: renderRows,
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children) => (
    <Row key={node.key} align="flex-start">
      {children}
    </Row>
  ),
  th: renderTableCell,
  td: renderTableCell,
  textgroup: renderTextGroup,
  text: (node) => node.content,
  strong: createSpanRule(styles.strong),
  em: createSpanRule(styles.emphasis),
  softbreak: () => '\n',
  // The library already starts a new text group after a hard break.
  hardbreak: () => null,
  link: renderLink,
  // A link around an image or a hard break.
  blocklink: renderChildren,
  image: () => null,
};
