import { expect, it } from 'vitest';
import { convertHtml } from './html.js';

const options = { pageUrl: 'https://advice.example/destinations/kenya' };

it.each([
  ['removes a script', '<p>Text</p><script>run()</script>', 'Text'],
  ['removes an image', '<p>Text<img src="https://advice.example/map.png" alt="Map"></p>', 'Text'],
  ['unlinks a javascript: address', '<a href="javascript:run()">Levels</a>', 'Levels'],
  ['unlinks a fragment', '<a href="#levels">Levels</a>', 'Levels'],
  ['unlinks an http address on another host', '<a href="http://other.example">Map</a>', 'Map'],
  ['resolves a relative link', '<a href="/help">Help</a>', '[Help](https://advice.example/help)'],
  ['keeps escaped markup as text', '<p>&lt;b&gt; [a](b)</p>', '\\<b\\> \\[a\\](b)'],
  ['keeps markup in a code element as text', '<code>![a](b)</code>', '!\\[a\\](b)'],
  ['joins adjacent bold text', '<b>Do not </b><b>tra</b><b>vel</b>', '**Do not** **travel**'],
  ['closes bold text before a line break', '<b>Crime<br></b>Theft', '**Crime**  \nTheft'],
  ['keeps a heading on one line', '<h3><p>Curfew</p></h3>', '### Curfew'],
  ['links an international number', '+44 20 7946 0000', '[+44 20 7946 0000](tel:+442079460000)'],
  ['links an emergency number', 'Dial 112 for help.', 'Dial [112](tel:112) for help.'],
  ['does not link a duration', 'Call 48 hours ahead.', 'Call 48 hours ahead.'],
  [
    'links the visible number instead of a wrong tel: target',
    '<a href="tel:44-20-7946-000">+44 20 7946 0000</a>',
    '[+44 20 7946 0000](tel:+442079460000)',
  ],
])('%s', (_title, html, expectedMarkdown) => {
  expect(convertHtml(html, options)).toBe(expectedMarkdown);
});

it('adds the calling code to each national number', () => {
  const markdown = convertHtml('020 7946 0000 or 020 7946 0001', {
    ...options,
    phoneCountryCode: 'GB',
  });

  expect(markdown).toBe('[020 7946 0000](tel:+442079460000) or [020 7946 0001](tel:+442079460001)');
});

it('indents the exceptions of a list that stands directly inside another', () => {
  const html = '<ul><li>North, except:</li><ul><li>the port</li></ul><li>East</li></ul>';

  expect(convertHtml(html, options).split('\n')).toEqual([
    '-   North, except:',
    '    -   the port',
    '-   East',
  ]);
});
