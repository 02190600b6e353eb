import type { ASTNode } from 'react-native-markdown-display';

export interface Link {
  url: string;
  label: string;
  scheme: 'https' | 'tel' | 'mailto';
}

const SCHEMES: Link['scheme'][] = ['https', 'tel', 'mailto'];

export function getPlainText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getPlainText).join('') : node.content;
}

/** Returns undefined for a node that is not a link with an allowed scheme. */
export function parseLink(node: ASTNode): Link | undefined {
  const url: string = node.attributes.href ?? '';
  const scheme = SCHEMES.find((candidate) => url.startsWith(`${candidate}:`));
  return scheme && { url, label: getPlainText(node), scheme };
}

/**
 * Returns the link if `node`, a child of `parent`, needs a touch target of its own: a phone
 * number, an e-mail address, or a link alone on its line. Other links stay in their sentence.
 */
export function parseButtonLink(node: ASTNode, parent: ASTNode): Link | undefined {
  const [firstChild, ...otherChildren] = node.children;
  const isBoldWrapper = node.type === 'strong' && firstChild && otherChildren.length === 0;
  const link = parseLink(isBoldWrapper ? firstChild : node);
  return link?.scheme !== 'https' || parent.children.length === 1 ? link : undefined;
}

export function hasButtonLink(node: ASTNode): boolean {
  return node.children.some((child) =>
    node.type === 'textgroup' ? parseButtonLink(child, node) : hasButtonLink(child),
  );
}
