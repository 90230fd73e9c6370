import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, renderApp } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';

const PHOTO_URLS = ['file:///a.jpg', 'file:///b.jpg'];

const server = setUpStubServer();

async function openViewer() {
  renderApp(server, { route: { name: 'PhotoViewer', params: { urls: PHOTO_URLS, initialIndex: 1 } } });
  await screen.findByRole('slider', { name: 'Photo 2 of 2' });
}

it('shows the previous photo after a drag to the right', async () => {
  await openViewer();

  fireGestureHandler(getByGestureTestId('photo-pager'), [{ translationX: 500 }]);

  expect(await screen.findByRole('slider', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});

it.each([
  ['photo-double-tap', []],
  ['photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]],
])('zooms in on the gesture %s', async (gestureId, events) => {
  await openViewer();

  fireGestureHandler(getByGestureTestId(gestureId), events);

  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

it('zooms out when a thumbnail selects another photo', async () => {
  await openViewer();
  await pressControl('Zoom in');
  await screen.findByRole('button', { name: 'Zoom out' });

  await pressControl('Photo 1 of 2', 'tab');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
