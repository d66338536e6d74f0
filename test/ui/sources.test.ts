import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from './renderApp';

async function renderSources() {
  await renderApp();
  await pressControl('Sources: 12 papers. The research');
}

it('groups the sources by day phase', async () => {
  await renderSources();

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual([
    'Sources',
    'Waking up',
    'Screen time',
    'Winding down',
    'Habits and future you',
  ]);
});

it('shows the title, authors, year and claim of a source', async () => {
  await renderSources();

  expect(screen.getByText('Sleep inertia')).toBeOnTheScreen();
  expect(screen.getByText('Tassi P, Muzet A (2000)')).toBeOnTheScreen();
  expect(screen.getByText(/usually clears within 30 minutes/)).toBeOnTheScreen();
});

it('shows the notice that no study tested the app', async () => {
  await renderSources();

  expect(screen.getByText('No study tested Daymark')).toBeOnTheScreen();
});

it('opens the journal and DOI of a source', async () => {
  await renderSources();

  await pressControl(/Tassi & Muzet, 2000$/);

  expect(screen.getByText('Sleep Medicine Reviews, 2000')).toBeOnTheScreen();
  expect(screen.getByText('10.1053/smrv.2000.0098')).toBeOnTheScreen();
});

it('opens the source of a research figure on another screen', async () => {
  await renderApp();
  await openTab('Wind-down');

  await pressControl('Source: He et al., 2020', 'link');

  expect(screen.getByText('PLOS ONE, 2020')).toBeOnTheScreen();
});
