import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressBackButton } from '../../../../test/back-button';
import { buildListingDetail } from '../../../../test/deal-responses';
import { renderDraft, renderListingForm, stubPublishingRoutes } from '../../../../test/listing-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { waitForRequest } from '../../../../test/request-assertions';
import { buildAccount } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const PICKED_PHOTO = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };

const server = setUpStubServer();

beforeEach(() => stubPublishingRoutes(server));

async function openTermsStep(values = {}) {
  const services = renderDraft(server, { values });
  await pressControl('Continue');
  await screen.findByText('What do you want for it?');
  return services;
}

async function publishFromTermsStep() {
  await pressControl('Preview');
  await pressControl('Publish');
  return (await waitForRequest(server, 'POST /listings')).body;
}

function expectStoredValues(services, expectedValues) {
  return waitFor(() =>
    expect(readStoredSlice(services, 'drafts').items).toMatchObject([{ values: expectedValues }]),
  );
}

describe('item step', () => {
  it('shows an error beside each missing field', async () => {
    renderListingForm(server);

    await pressControl('Continue');

    expect((await screen.findAllByRole('alert')).map(alert => alert.props.children)).toEqual([
      'Add at least one photo.',
      'Write a title of at least 5 characters.',
      'Choose a category.',
      'Choose the condition.',
    ]);
  });

  it.each([
    ['Title', 81, 'Keep the title to 80 characters.'],
    ['Description', 2001, 'Keep the description to 2000 characters.'],
  ])('refuses a %s of %i characters', async (label, characterCount, expectedMessage) => {
    renderDraft(server);
    await enterText(label, 'a'.repeat(characterCount));

    await pressControl('Continue');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('resizes a camera photo to 1600 px', async () => {
    const { photos } = renderListingForm(server);
    photos.takePhoto.mockResolvedValue(PICKED_PHOTO);

    await pressControl('Camera');

    await screen.findByText('Cover');
    expect(photos.resizePhoto).toHaveBeenCalledWith(PICKED_PHOTO, { longEdgePx: 1600 });
  });

  it('stores the draft before the camera opens', async () => {
    const services = renderListingForm(server);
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
    const { permissions, photos } = renderDraft(server);
    permissions.requestPermission.mockResolvedValue('blocked');

    await pressControl('Camera');

    await screen.findByText(/no access to the camera/);
    expect(photos.pickPhotos).toHaveBeenCalledWith({ maxCount: 6 });
  });

  it('leads to Settings when the camera is denied', async () => {
    const { permissions } = renderDraft(server);
    permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Camera');

    await pressControl('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps 8 photos when the picker returns more', async () => {
    const { photos } = renderDraft(server);
    photos.pickPhotos.mockResolvedValue(Array(10).fill(PICKED_PHOTO));

    await pressControl('Gallery');

    expect(await screen.findByText('8/8')).toBeOnTheScreen();
  });

  describe('when the second of two photos cannot be read', () => {
    const decodingError = new Error('Decoding failed');

    async function pickPhotos() {
      const services = renderListingForm(server);
      services.crashReporter.reportError.mockImplementation(() => undefined);
      services.photos.pickPhotos.mockResolvedValue([PICKED_PHOTO, PICKED_PHOTO]);
      services.photos.resizePhoto.mockResolvedValueOnce(PICKED_PHOTO).mockRejectedValueOnce(decodingError);
      await pressControl('Gallery');
      return services;
    }

    it('shows a message', async () => {
      await pickPhotos();

      expect(await screen.findByText(/could not be added/)).toBeOnTheScreen();
    });

    it('reports the error', async () => {
      const { crashReporter } = await pickPhotos();

      await waitFor(() => expect(crashReporter.reportError).toHaveBeenCalledWith(decodingError));
    });

    it('keeps the first photo', async () => {
      const services = await pickPhotos();

      await expectStoredValues(services, { photos: [{ fileName: 'file-1.jpg' }] });
    });
  });

  it('removes a photo', async () => {
    const services = renderDraft(server);

    await pressControl('Remove photo 1');

    await expectStoredValues(services, { photos: [{ fileName: 'b.jpg' }] });
  });

  it('changes the cover from the menu of a photo', async () => {
    const services = renderDraft(server);

    await pressControl('Photo 2 of 2');
    await pressControl('Use as cover');

    await expectStoredValues(services, { photos: [{ fileName: 'b.jpg' }, { fileName: 'a.jpg' }] });
  });

  it('reorders the photos by dragging', async () => {
    const services = renderDraft(server);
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
    [' 4,5 ', 45_000],
    ['٤٫٥', 45_000],
    ['1.13', 11_300],
  ])('publishes the price "%s" as %i DZD', async (priceText, expectedPriceDzd) => {
    await openTermsStep({ price: '' });

    await enterText('Price', priceText);

    expect((await publishFromTermsStep()).priceDzd).toBe(expectedPriceDzd);
  });

  it('shows the dinars beside the price', async () => {
    await openTermsStep();

    await enterText('Price', '2,3');

    expect(await screen.findByText('= 23,000 DA')).toBeOnTheScreen();
  });

  it('corrects a price in dinars with one tap', async () => {
    await openTermsStep({ price: '23 000' });

    await pressControl('Yes');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('2.3');
  });

  it('publishes the wish categories beside the written wishes', async () => {
    await openTermsStep();

    await enterText('What would you swap it for?', 'A guitar');
    await pressControl('Leisure', 'checkbox');

    expect(await publishFromTermsStep()).toMatchObject({
      swapWishes: 'A guitar',
      wishCategories: ['leisure'],
    });
  });

  it('disables a sixth wish category', async () => {
    await openTermsStep({ wishCategories: ['home', 'sport', 'tools', 'phones', 'other'] });

    expect(await screen.findByRole('checkbox', { name: 'Leisure' })).toBeDisabled();
  });

  it('hides the wishes in cash mode', async () => {
    await openTermsStep();

    await pressControl('Cash', 'radio');

    await waitFor(() => expect(screen.queryByLabelText('What would you swap it for?')).toBeNull());
  });

  it('labels the price of a swap-only listing as its estimated value', async () => {
    await openTermsStep();

    await pressControl('Swap', 'radio');

    expect(await screen.findByLabelText('Estimated value')).toHaveDisplayValue('4.5');
  });

  it("publishes the device's position rounded to the centre of its cell", async () => {
    const { location } = await openTermsStep();
    location.getCurrentPosition.mockResolvedValue({ lat: 35.7, lng: -0.64 });
    await pressControl('Change');

    await pressControl('Use my location');

    await screen.findByText('Oran');
    expect((await publishFromTermsStep()).geo).toEqual({ lat: 35.69732666015625, lng: -0.6427001953125 });
  });
});

describe("Android's Back button", () => {
  it('returns from the terms step to the item step', async () => {
    await openTermsStep();

    await pressBackButton();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('City bicycle');
  });

  it('asks before leaving the item step', async () => {
    renderApp(server, { account: buildAccount() });
    await pressControl('Sell', 'tab');
    await enterText('Title', 'Guitar');

    await pressBackButton();

    expect(await screen.findByText('Finish later?')).toBeOnTheScreen();
  });
});

describe('editing a listing', () => {
  async function saveNewTitle() {
    server.stubRoute('GET /listings/10', buildListingDetail({ sellerId: '1', priceDzd: 10_050 }));
    renderListingForm(server, { listingId: '10' });
    await enterText('Title', 'iPhone 13 blanc');
    await pressControl('Continue');
    await pressControl('Preview');
    await pressControl('Save');
  }

  it('keeps a price of 10,050 DZD when the title changes', async () => {
    await saveNewTitle();

    expect((await waitForRequest(server, 'PATCH /listings/10')).body).toMatchObject({
      title: 'iPhone 13 blanc',
      priceDzd: 10_050,
    });
  });

  it('says that the changes are saved', async () => {
    await saveNewTitle();

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });
});
