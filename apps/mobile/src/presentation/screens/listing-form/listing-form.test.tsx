import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildDraft,
  buildListingDetail,
  createServicesWithDrafts,
  stubPublishingRoutes,
} from '../../../../test/listing-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { getRequestBodies } from '../../../../test/request-assertions';
import { buildAccount } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

beforeEach(() => stubPublishingRoutes(server));

function openForm(params = {}, services = createServicesWithDrafts()) {
  return renderApp(server, { account: buildAccount(), route: { name: 'ListingForm', params }, services });
}

function openDraft(values = {}) {
  return openForm({ draftId: 'draft-1' }, createServicesWithDrafts(buildDraft({ values })));
}

async function publishFromTermsStep() {
  await pressControl('Preview');
  await pressControl('Publish');
  await screen.findByText('Your listing is live');
  return getRequestBodies(server, 'POST /listings')[0];
}

function expectStoredValues(services, expectedValues) {
  return waitFor(() =>
    expect(readStoredSlice(services, 'drafts').items).toMatchObject([{ values: expectedValues }]),
  );
}

describe('item step', () => {
  it('shows an error beside each missing field', async () => {
    openForm();

    await pressControl('Continue');

    expect((await screen.findAllByRole('alert')).map(alert => alert.props.children)).toEqual([
      'Add at least one photo.',
      'Write a title of at least 5 characters.',
      'Choose a category.',
      'Choose the condition.',
    ]);
  });

  it('resizes a camera photo to 1600 px', async () => {
    const { photos } = openForm();

    await pressControl('Camera');

    await screen.findByText('Cover');
    expect(photos.resizePhoto).toHaveBeenCalledWith(await photos.takePhoto.mock.results[0].value, {
      longEdgePx: 1600,
    });
  });

  it('stores the draft before the camera opens', async () => {
    const services = openForm();
    let storedTitle;
    services.photos.takePhoto.mockImplementation(async () => {
      storedTitle = readStoredSlice(services, 'drafts').items[0].values.title;
      return null;
    });
    await enterText('Title', 'Guitar');

    await pressControl('Camera');

    await waitFor(() => expect(storedTitle).toBe('Guitar'));
  });

  it('opens the gallery in place of a denied camera', async () => {
    const { permissions, photos } = openDraft();
    permissions.requestPermission.mockResolvedValue('blocked');

    await pressControl('Camera');

    await screen.findByText(/no access to the camera/);
    expect(photos.pickPhotos).toHaveBeenCalledWith({ maxCount: 6 });
  });

  it('keeps 8 photos when the picker returns more', async () => {
    const { photos } = openDraft();
    photos.pickPhotos.mockResolvedValue(Array(10).fill({ uri: 'file:///photo.jpg', width: 30, height: 40 }));

    await pressControl('Gallery');

    expect(await screen.findByText('8/8')).toBeOnTheScreen();
  });

  it('says when a photo cannot be read', async () => {
    openForm().photos.resizePhoto.mockRejectedValue(new Error('Decoding failed'));

    await pressControl('Gallery');

    expect(await screen.findByText(/could not be added/)).toBeOnTheScreen();
  });

  it('changes the cover from the menu of a photo', async () => {
    const services = openDraft();

    await pressControl('Photo 2 of 2');
    await pressControl('Use as cover');

    await expectStoredValues(services, { photos: [{ fileName: 'b.jpg' }, { fileName: 'a.jpg' }] });
  });

  it('reorders the photos by dragging', async () => {
    const services = openDraft();
    await screen.findByText('Cover');

    fireGestureHandler(getByGestureTestId('photo-tile-0'), [
      {},
      {},
      { translationX: 260 },
      { translationX: 260 },
    ]);

    await expectStoredValues(services, { photos: [{ fileName: 'b.jpg' }, { fileName: 'a.jpg' }] });
  });
});

describe('terms step', () => {
  it.each([
    ['4,5', 45_000],
    ['٤٫٥', 45_000],
    [' 4.5 ', 45_000],
    ['1.13', 11_300],
  ])('publishes the price "%s" as %i DZD', async (priceText, expectedPriceDzd) => {
    openDraft({ price: '' });
    await pressControl('Continue');

    await enterText('Price', priceText);

    expect((await publishFromTermsStep()).priceDzd).toBe(expectedPriceDzd);
  });

  it('publishes the wish categories beside the written wishes', async () => {
    openDraft();
    await pressControl('Continue');

    await enterText('What would you swap it for?', 'A guitar');
    await pressControl('Leisure', 'checkbox');

    expect(await publishFromTermsStep()).toMatchObject({
      swapWishes: 'A guitar',
      wishCategories: ['leisure'],
    });
  });

  it('disables a sixth wish category', async () => {
    openDraft({ wishCategories: ['home', 'sport', 'tools', 'phones', 'other'] });

    await pressControl('Continue');

    expect(await screen.findByRole('checkbox', { name: 'Leisure' })).toBeDisabled();
  });

  it('hides the wishes in cash mode', async () => {
    openDraft();
    await pressControl('Continue');

    await pressControl('Cash', 'radio');

    await waitFor(() => expect(screen.queryByLabelText('What would you swap it for?')).toBeNull());
  });

  it('returns to the item step on the Back button', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    openDraft();
    await pressControl('Continue');
    await screen.findByLabelText('Price');

    await act(async () => undefined);
    act(() => void addListenerSpy.mock.lastCall[1]());

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('City bicycle');
  });
});

describe('drafts', () => {
  async function discardDraftFromPreview() {
    const services = openDraft({ price: '' });
    await pressControl('Continue');
    await enterText('Price', '2');
    await pressControl('Preview');
    await screen.findByText('Looks good?');
    await pressControl('Close');
    await pressControl('Delete draft');
    return services;
  }

  it('offers the autosaved draft after a restart', async () => {
    const services = openForm();
    await enterText('Title', 'Guitar');
    await expectStoredValues(services, { title: 'Guitar' });
    screen.unmount();

    openForm({}, services);
    await pressControl('Resume');

    expect(await screen.findByDisplayValue('Guitar')).toBeOnTheScreen();
  });

  it('deletes a draft that is discarded from the preview', async () => {
    const services = await discardDraftFromPreview();

    await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
  });

  it('closes the preview of a discarded draft without a render error', async () => {
    const services = await discardDraftFromPreview();

    await screen.findByRole('tab', { name: 'Home' });
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('refuses a 21st draft', async () => {
    const drafts = Array.from({ length: 20 }, (_, index) => buildDraft({ id: `draft-${index}` }));

    openForm({}, createServicesWithDrafts(...drafts));

    expect(await screen.findByText('Too many drafts')).toBeOnTheScreen();
  });

  it('publishes on Retry after a failed upload', async () => {
    server.stubRoute('POST /media', new StubError(503, 'service_unavailable'));
    openForm({ draftId: 'draft-1' }, createServicesWithDrafts(buildDraft({ status: 'queued' })));
    await screen.findByText('Not sent yet');
    stubPublishingRoutes(server);

    await pressControl('Retry');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
  });
});

it.each([
  ['Your listing is live', buildListingDetail()],
  ['“City bicycle” was not sent.', new StubError(503, 'service_unavailable')],
])('says "%s" for a draft that is sent after its form was closed', async (expectedText, response) => {
  server.stubRoute('POST /listings', response);
  const services = createServicesWithDrafts(buildDraft({ status: 'queued' }));

  renderApp(server, { account: buildAccount(), services });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('tells a suspended member that they cannot publish', async () => {
  renderApp(server, {
    account: buildAccount({ isSuspended: true }),
    route: { name: 'ListingForm', params: {} },
  });

  expect(await screen.findByText('You cannot publish')).toBeOnTheScreen();
});

it('leaves the price of a 10,050 DZD listing when its title is edited', async () => {
  server.stubRoute('GET /listings/10', buildListingDetail({ sellerId: '1', priceDzd: 10_050 }));
  openForm({ listingId: '10' });

  await enterText('Title', 'iPhone 13 blanc');
  await pressControl('Continue');
  await pressControl('Preview');
  await pressControl('Save');

  await screen.findByText('Changes saved');
  expect(getRequestBodies(server, 'PATCH /listings/10')).toMatchObject([
    { title: 'iPhone 13 blanc', priceDzd: 10_050 },
  ]);
});
