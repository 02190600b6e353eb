import { expect, it } from 'vitest';
import { formatTopics, splitTopics } from './topics.js';

function listHeadings(...blocks: string[]) {
  return formatTopics(splitTopics(blocks.join('\n\n'), 'Safety'), 'canada').match(/^#.*/gm);
}

it('names the government in each top heading and puts deeper ones on the third level', () => {
  const headings = listHeadings('### Crime', 'a', '#### Theft', 'b', '##### Bags', 'c');

  expect(headings).toEqual(['## Crime (Canada)', '### Theft', '### Bags']);
});

it('gives the text before the first heading a title', () => {
  expect(listHeadings('a', '### Crime', 'b')).toEqual(['## Safety (Canada)', '## Crime (Canada)']);
});

it('drops page furniture and empty headings', () => {
  const headings = listHeadings('### Crime', 'a', '#### Useful links', 'b', '### Fraud');

  expect(headings).toEqual(['## Crime (Canada)']);
});

it('merges topics that share a title', () => {
  const topics = splitTopics('### Borders\n\nNorth.\n\n### Borders\n\nEast.', 'Safety');

  expect(formatTopics(topics, 'uk')).toBe('## Borders (UK)\n\nNorth.\n\nEast.');
});
