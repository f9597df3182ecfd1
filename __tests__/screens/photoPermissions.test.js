import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { AppState, Linking } from 'react-native';
import { createStripedImage, encodePng, RED } from '../support/images';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn()
}));

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: require('expo').createPermissionHook({
    getMethod: () => mockGetCameraPermission(),
    requestMethod: () => mockRequestCameraPermission()
  })
}));

const mockGetCameraPermission = jest.fn();
const mockRequestCameraPermission = jest.fn();
const appStateListeners = new Set();

function setCameraPermission(granted) {
  mockRequestCameraPermission.mockResolvedValue({ granted });
  mockGetCameraPermission.mockResolvedValue({ granted });
}

function setLibraryPermission(granted) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
}

async function returnFromSettings() {
  for (const state of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
}

/** Both the picker and the camera return a red photo. */
async function renderWithRedPhoto(initialUrl) {
  const { services } = await renderApp({ initialUrl });
  const uri = services.photoFiles.addCachedFile(encodePng(createStripedImage([RED])));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
}

// The native preview has no role or label.
function emitCameraEvent(eventName) {
  fireEvent(screen.UNSAFE_getByType(CameraView), eventName);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setCameraPermission(true);
  setLibraryPermission(true);
});

describe('with camera access denied', () => {
  beforeEach(async () => {
    setCameraPermission(false);
    await renderWithRedPhoto('fandeck://camera');
  });

  test('acceptance 11: the Camera quick action shows the denial and the library option', () => {
    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
  });

  test('the library option ends in Photo mode', async () => {
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Copy #DC1E1E' })).toBeOnTheScreen();
  });

  test('Open Settings opens the system settings', async () => {
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granting access in Settings starts the viewfinder on return', async () => {
    setCameraPermission(true);

    await returnFromSettings();

    expect(screen.getByRole('img', { name: 'Safe zone' })).toBeOnTheScreen();
  });

  test('returning without access does not prompt again', async () => {
    await returnFromSettings();

    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(mockRequestCameraPermission).toHaveBeenCalledTimes(1);
  });
});

describe('with camera access granted', () => {
  beforeEach(() => renderWithRedPhoto('fandeck://camera'));

  test('the shutter is disabled until the camera is ready', () => {
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('a captured photo opens in Photo mode', async () => {
    emitCameraEvent('cameraReady');

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Copy #DC1E1E' })).toBeOnTheScreen();
  });

  test('a failed capture shows a message and allows another attempt', async () => {
    CameraView.prototype.takePictureAsync.mockRejectedValue(new Error('Capture failed'));
    emitCameraEvent('cameraReady');

    await pressButton('Take photo');

    expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a camera that fails to start shows a message', () => {
    emitCameraEvent('mountError');

    expect(screen.getByRole('heading', { name: 'The camera isn’t available' })).toBeOnTheScreen();
  });

  test('Retry starts a failed camera again', async () => {
    emitCameraEvent('mountError');

    await pressButton('Retry');

    expect(screen.getByRole('img', { name: 'Safe zone' })).toBeOnTheScreen();
  });
});

describe('with photo access denied', () => {
  beforeEach(async () => {
    setLibraryPermission(false);
    await renderWithRedPhoto('fandeck://create');
    await pressTab('Photo');
    await pressButton('Choose from library');
  });

  test('the denial offers the library only', () => {
    expect(screen.getByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  test('the library option opens the system picker, which needs no permission', async () => {
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Copy #DC1E1E' })).toBeOnTheScreen();
  });

  test('granting access in Settings removes the denial on return', async () => {
    setLibraryPermission(true);

    await returnFromSettings();

    await waitFor(() => expect(screen.queryByText('Photo access is off')).not.toBeOnTheScreen());
  });
});
