import { MarkdownIt } from 'react-native-markdown-display';

/** HTML stays plain text, and so does indented or backticked text: no section holds code. */
export const markdownParser = MarkdownIt({ html: false }).disable(['code', 'fence', 'backticks']);
