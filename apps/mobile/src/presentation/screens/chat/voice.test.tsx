import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openChat, stubChat } from '../../../../test/chat-stub';
import { pressControl } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();

let chat;
let services;

async function startHandsFreeRecording() {
  await pressControl('Record a voice message');
  await waitFor(() => expect(services.audioRecorder.startRecording).toHaveBeenCalled());
  const [reportProgress] = services.audioRecorder.startRecording.mock.lastCall;
  return reportProgress;
}

async function playNewestIdleMessage() {
  const [button] = await screen.findAllByLabelText('Play the voice message');
  fireEvent.press(button);
}

function enterBackground() {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener('background');
  }
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  chat = stubChat(server);
  for (const mediaUrl of ['older.m4a', 'newer.m4a']) {
    chat.storeMessage({ type: 'voice', body: null, mediaUrl, durationSec: 24 });
  }
  services = openChat(server);
  await screen.findByLabelText('Message');
}, 60_000);

describe('recording', () => {
  it('sends the recorded levels with the message', async () => {
    const reportProgress = await startHandsFreeRecording();
    reportProgress({ elapsedMs: 5000, level: 0.25 });
    reportProgress({ elapsedMs: 10_000, level: 0.9 });

    await pressControl('Send the voice message');

    const levels = [...Array(14).fill(0.25), ...Array(14).fill(0.9)];
    await waitFor(() =>
      expect(chat.sendEvents).toMatchObject([{ type: 'voice', durationSec: 10, payload: { levels } }]),
    );
  });

  it('ends by itself at 2 minutes', async () => {
    services.audioRecorder.stopRecording.mockResolvedValue({
      uri: 'file:///cache/voice.m4a',
      durationMs: 119_800,
    });
    const reportProgress = await startHandsFreeRecording();

    reportProgress({ elapsedMs: 119_700, level: 0.5 });

    await waitFor(() => expect(chat.sendEvents).toMatchObject([{ durationSec: 120 }]));
  });

  it('discards a hold that is too short', async () => {
    fireGestureHandler(getByGestureTestId('record-hold'), [{ state: State.ACTIVE }, { state: State.END }]);

    expect(await screen.findByText(/^Too short/)).toBeOnTheScreen();
    expect(services.audioRecorder.cancelRecording).toHaveBeenCalledTimes(1);
  });

  it.each([
    [-30, 'stopRecording'],
    [-120, 'cancelRecording'],
  ])('ends a hold that slid %i points with %s', async (translationX, expectedMethod) => {
    services.audioRecorder.startRecording.mockImplementation(async reportProgress =>
      reportProgress({ elapsedMs: 3000, level: 0.5 }),
    );

    fireGestureHandler(getByGestureTestId('record-hold'), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]);

    await waitFor(() => expect(services.audioRecorder[expectedMethod]).toHaveBeenCalledTimes(1));
  });

  it('is cancelled when the app enters the background', async () => {
    await startHandsFreeRecording();

    enterBackground();

    await waitFor(() => expect(services.audioRecorder.cancelRecording).toHaveBeenCalledTimes(1));
  });

  it('says so when the recorder fails', async () => {
    services.crashReporter.reportError.mockImplementation(() => {});
    services.audioRecorder.startRecording.mockRejectedValue(new Error('Microphone is in use'));

    await pressControl('Record a voice message');

    expect(await screen.findByText(/^The recording failed/)).toBeOnTheScreen();
  });

  it('replaces the button with a hint when the microphone is denied', async () => {
    services.permissions.requestPermission.mockResolvedValue('denied');

    await pressControl('Record a voice message');

    expect(await screen.findByText('Allow the microphone to send voice messages.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Record a voice message')).toBeNull();
  });
});

describe('playback', () => {
  it('plays one message at a time', async () => {
    await playNewestIdleMessage();

    await playNewestIdleMessage();

    expect(services.audioPlayer.startPlayback.mock.calls.map(([uri]) => uri)).toEqual([
      'newer.m4a',
      'older.m4a',
    ]);
    expect(screen.getAllByLabelText('Pause the voice message')).toHaveLength(1);
  });

  it("seeks 5 seconds ahead on a screen reader's increment action", async () => {
    await playNewestIdleMessage();
    const [, listener] = services.audioPlayer.startPlayback.mock.lastCall;
    listener.onProgress(7000);
    await screen.findByText('0:07');

    const [slider] = screen.getAllByLabelText('Playback position');
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(services.audioPlayer.seekPlayback).toHaveBeenCalledWith(12_000);
  });

  it('stops when the user leaves the chat', async () => {
    await playNewestIdleMessage();

    await pressControl('Back');

    await waitFor(() => expect(services.audioPlayer.stopPlayback).toHaveBeenCalledTimes(1));
  });

  it('says so when the file cannot be played', async () => {
    services.audioPlayer.startPlayback.mockRejectedValue(new Error('Download failed'));

    await playNewestIdleMessage();

    expect(await screen.findByText(/^This voice message could not be played/)).toBeOnTheScreen();
  });
});
