import { stringToTokens, tokensToAST } from 'react-native-markdown-display';
import { getPlainText } from './nodes';
import { markdownParser } from './parser';

interface Topic {
  title: string;
  markdown: string;
}

function parseTopic(text: string): Topic {
  const [heading, ...lines] = text.split('\n');
  const headingNodes = tokensToAST(stringToTokens(`## ${heading}`, markdownParser));
  return { title: headingNodes.map(getPlainText).join(''), markdown: lines.join('\n').trim() };
}

/** Splits `markdown` at its `##` headings, without parsing the text under them. */
export function splitTopics(markdown: string): { introduction: string; topics: Topic[] } {
  const [introduction = '', ...topicTexts] = markdown.split(/^## /m);
  return { introduction: introduction.trim(), topics: topicTexts.map(parseTopic) };
}
