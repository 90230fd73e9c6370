import { screen, waitFor } from '@testing-library/react-native';

import { stubFeed } from '../../../../test/feed-stubs';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { setUpStubServer } from '../../../../test/stub-server';

const PRICE_LABELS = { min: 'Lowest price, in millions', max: 'Highest price, in millions' };

const server = setUpStubServer();

beforeEach(async () => {
  stubFeed(server, 0);
  renderApp(server);
  await pressControl('Filters');
});

it.each(['4,5', '٤٫٥', ' 4.5 '])('reads "%s" as 45,000 DZD in both price fields', async text => {
  await enterText(PRICE_LABELS.min, text);
  await enterText(PRICE_LABELS.max, text);

  await pressControl('Show listings');

  await expectLatestQuery(server, 'GET /listings', { min: '45000', max: '45000' });
});

it('shows the dinars under a price', async () => {
  await enterText(PRICE_LABELS.min, '1.13');

  expect(await screen.findByText('11,300 DA')).toBeOnTheScreen();
});

it.each(['min', 'max'])('corrects dinars in the %s field with one tap', async name => {
  await enterText(PRICE_LABELS[name], '45 000');

  await pressControl('Yes');

  await waitFor(() => expect(screen.getByLabelText(PRICE_LABELS[name])).toHaveDisplayValue('4.5'));
});

it.each([
  { min: '15', max: '2', expectedError: 'The lowest price is above the highest.' },
  { min: '0', max: '4.5.1', expectedError: 'Use digits and one decimal mark, like 4.5.' },
])('names the error in the range $min to $max', async ({ min, max, expectedError }) => {
  await enterText(PRICE_LABELS.min, min);
  await enterText(PRICE_LABELS.max, max);

  await pressControl('Show listings');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

it('sends the selected options', async () => {
  await pressControl('10 km', 'radio');
  await pressControl('Phones', 'radio');
  await pressControl('Swap', 'tab');

  await pressControl('Show listings');

  await expectLatestQuery(server, 'GET /listings', { radius: '10', category: 'phones', mode: 'swap' });
});

it('sends no radius for the whole country', async () => {
  await pressControl('All Algeria', 'radio');

  await pressControl('Show listings');

  await waitFor(() =>
    expect(Object.keys(server.getRequests('GET /listings').at(-1).query)).toEqual(['lat', 'lng']),
  );
});

it('counts the active filters on the button', async () => {
  await pressControl('Phones', 'radio');
  await enterText(PRICE_LABELS.max, '15');

  await pressControl('Show listings');

  expect(await screen.findByLabelText('Filters (2)')).toBeOnTheScreen();
});

it('empties the form on Reset', async () => {
  await enterText(PRICE_LABELS.max, '15');

  await pressControl('Reset');

  await waitFor(() => expect(screen.getByLabelText(PRICE_LABELS.max)).toHaveDisplayValue(''));
});
