import type { Government } from '../../http/generated/types.gen.js';
import { GOVERNMENTS } from '../destinations/governments.js';
import { joinBlocks } from '../destinations/markdown.js';

/** A heading and the Markdown below it. */
interface Topic {
  title: string;
  body: string;
}

const FURNITURE_TITLE =
  /^(useful links|keep in mind|before you travel|about fcdo travel advice|get travel advice updates|contact your travel provider and insurer|help in the uk|risk information for british companies)\W*$/i;

/** Splits at the headings of the highest level present. The first topic takes `introTitle`. */
function splitAtTopHeadings(markdown: string, introTitle: string): Topic[] {
  const levels = [...markdown.matchAll(/^#+(?= )/gm)].map(([marker]) => marker.length);
  const topHeading = new RegExp(`^#{${Math.min(6, ...levels)}} `, 'm');
  const [intro = '', ...parts] = markdown.split(topHeading);
  const topics = parts.map((part) => {
    const [title = '', ...lines] = part.split('\n');
    return { title: title.replace(/:$/, ''), body: lines.join('\n').trim() };
  });
  return [{ title: introTitle, body: intro.trim() }, ...topics];
}

/** Splits a page into topics, without its furniture and its empty headings. */
export function splitTopics(markdown: string, introTitle: string): Topic[] {
  return splitAtTopHeadings(markdown, introTitle)
    .filter(({ title }) => !FURNITURE_TITLE.test(title))
    .map(({ title, body }) => ({ title, body: flattenHeadings(body) }))
    .filter(({ body }) => body);
}

/** Makes every heading a `###`, so that the text stays inside one topic. */
export function flattenHeadings(markdown: string): string {
  if (!/^#{1,6} /m.test(markdown)) return markdown;
  return joinBlocks(
    ...splitTopics(markdown, '').flatMap(({ title, body }) => [title && `### ${title}`, body]),
  );
}

/** The app folds a section at its `##` headings, so each is unique and names the government. */
export function formatTopics(topics: Topic[], government: Government): string {
  const titles = [...new Set(topics.map(({ title }) => title))];
  return joinBlocks(
    ...titles.flatMap((title) => [
      `## ${title} (${GOVERNMENTS[government].shortName})`,
      ...topics.filter((topic) => topic.title === title).map(({ body }) => body),
    ]),
  );
}
