import { screen } from 'expo-router/testing-library';

import { GUIDE_PAGES } from '../../src/constants/guide/guideCatalog';
import { renderApp } from '../support/renderApp';

describe('the user guide', () => {
  it.each(Object.values(GUIDE_PAGES))(
    'opens $title from the index, with its tasks and a drawing',
    async ({ title, tasks }) => {
      const app = await renderApp({ initialUrl: '/guide' });
      await app.pressControl(title);
      for (const task of tasks)
        expect(screen.getByRole('heading', { name: task.title })).toBeOnTheScreen();
      expect(screen.getAllByRole('img')).not.toHaveLength(0);
    },
  );

  it('renders a step without its Markdown syntax', async () => {
    await renderApp({ initialUrl: '/guide/calibration' });
    expect(screen.getByText('Tap Set level and sit still for two seconds.')).toBeOnTheScreen();
  });

  it.each([
    ['/calibrate', '/guide/calibration'],
    ['/settings/sensors', '/guide/modes'],
    ['/settings/alarms', '/guide/alarms'],
  ])('is linked from %s to %s', async (initialUrl, expectedPathname) => {
    const app = await renderApp({ initialUrl });
    await app.pressControl('Help for this screen');
    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('leads from one page to the next', async () => {
    const app = await renderApp({ initialUrl: '/guide/logging' });
    await app.pressControl('Safety and limits');
    expect(app.getPathname()).toBe('/guide/safety');
  });

  it('explains a link to an unknown page', async () => {
    await renderApp({ initialUrl: '/guide/winching' });
    expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
  });
});
