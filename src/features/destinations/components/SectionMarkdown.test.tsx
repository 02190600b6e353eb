import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createTestProviders } from '../../../../test/providers';
import { SectionMarkdown } from './SectionMarkdown';

async function renderMarkdown(markdown: string) {
  const { services, wrapper } = createTestProviders();
  await renderAsync(<SectionMarkdown markdown={markdown} />, { wrapper });
  return services;
}

it.each(['https://example.com/', 'tel:+442079460000', 'mailto:help@example.com'])(
  'opens a link to %s',
  async (url) => {
    const { links } = await renderMarkdown(`Ask [the embassy](${url}) first.`);

    await fireEventAsync.press(screen.getByRole('link'));

    expect(links.openUrl).toHaveBeenCalledWith(url);
  },
);

it.each(['http://example.com/', 'javascript:alert(1)', 'sms:123', '/relative'])(
  'shows a link to %s as plain text',
  async (url) => {
    await renderMarkdown(`[The embassy](${url})`);

    expect(screen.getByText(/The embassy/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

it.each(['Dial [999](tel:999) now.', '- **[999](tel:999)**'])(
  'gives the phone number in "%s" a full touch target',
  async (markdown) => {
    await renderMarkdown(markdown);

    expect(screen.getByRole('link', { name: 'Call 999' })).toHaveStyle({ minHeight: 44 });
  },
);

it('loads no image', async () => {
  await renderMarkdown('![Map](https://example.com/map.png)');

  expect(JSON.stringify(screen.toJSON())).not.toContain('map.png');
});

it('shows HTML as plain text', async () => {
  await renderMarkdown('<b>Stay alert</b>');

  expect(screen.getByText('<b>Stay alert</b>')).toBeOnTheScreen();
});

it('shows every topic of a short section', async () => {
  await renderMarkdown('## Crime\n\nTheft is common.');

  expect(screen.getByRole('heading', { name: 'Crime' })).toBeOnTheScreen();
  expect(screen.getByText('Theft is common.')).toBeOnTheScreen();
});

describe('a long section', () => {
  const markdown = `Stay alert.\n\n## Crime \\[UK\\]\n\nTheft is common.\n\n## Roads\n\n${'Drive by day. '.repeat(2000)}`;

  it('starts with only its introduction open', async () => {
    await renderMarkdown(markdown);

    expect(screen.getByText('Stay alert.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { expanded: false })).toHaveLength(2);
  });

  it('renders only the topic that is opened', async () => {
    await renderMarkdown(markdown);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Crime [UK]' }));

    expect(screen.getByText('Theft is common.')).toBeOnTheScreen();
    expect(screen.queryByText(/Drive by day/)).not.toBeOnTheScreen();
  });
});
