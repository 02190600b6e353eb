import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Divider } from 'react-native-paper';
import { Accordion } from '../../../components/Accordion';
import { Column } from '../../../components/Layout';
import { spacing } from '../../../theme';
import { markdownParser } from '../markdown/parser';
import { markdownRules } from '../markdown/rules';
import { splitTopics } from '../markdown/topics';

/** About five phone screens of text. */
const MAX_UNFOLDED_LENGTH = 6000;

function MarkdownText({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={markdownParser} rules={markdownRules}>
      {markdown}
    </Markdown>
  );
}

/** A section's text. A long one folds at its `##` headings and renders only the open topics. */
export function SectionMarkdown({ markdown }: { markdown: string }) {
  const { introduction, topics } = useMemo(() => splitTopics(markdown), [markdown]);
  if (markdown.length <= MAX_UNFOLDED_LENGTH || topics.length === 0) {
    return <MarkdownText markdown={markdown} />;
  }

  return (
    <Column gap={spacing.gutter}>
      {introduction !== '' && <MarkdownText markdown={introduction} />}
      <View>
        <Divider />
        {topics.map((topic, index) => (
          <Fragment key={index}>
            <Accordion title={topic.title}>
              <MarkdownText markdown={topic.markdown} />
            </Accordion>
            <Divider />
          </Fragment>
        ))}
      </View>
    </Column>
  );
}
