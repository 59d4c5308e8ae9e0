import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createFakeServices, createMemoryHost } from '../../dev/fakes';
import { pickers as nativePickers } from './native/pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 4 }) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CAMERA_RESPONSES = {
  available: { didCancel: true },
  denied: { errorCode: 'permission' },
  unavailable: { errorCode: 'camera_unavailable' },
};

function setUpNative({ camera = 'available', documentName } = {}) {
  launchCamera.mockResolvedValue(CAMERA_RESPONSES[camera]);
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/document' }]);
  pick.mockImplementation(() =>
    documentName
      ? Promise.resolve([{ uri: 'content://1', name: documentName, type: 'application/pdf' }])
      : Promise.reject({ code: 'OPERATION_CANCELED' }),
  );
  return nativePickers;
}

function setUpFake({ camera = 'available', documentName } = {}) {
  const host = createMemoryHost();
  host.chooseFiles = async () =>
    documentName ? [new File(['%PDF'], documentName, { type: 'application/pdf' })] : [];
  const { services, controls } = createFakeServices({ host });
  controls.setState({ camera });
  return services.pickers;
}

describe.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('%s PickerService', (_, setUp) => {
  test.each(['pickDocuments', 'pickPhotos', 'takePhoto'])('reports a cancelled %s', async name => {
    expect(await setUp()[name](1)).toEqual({ status: 'cancelled' });
  });

  test.each(['denied', 'unavailable'])('reports a camera that is %s', async camera => {
    expect(await setUp({ camera }).takePhoto()).toEqual({ status: camera });
  });

  test('describes a picked document', async () => {
    const actual = await setUp({ documentName: 'Form.pdf' }).pickDocuments();

    expect(actual).toMatchObject({
      status: 'picked',
      files: [{ name: 'Form.pdf', mimeType: 'application/pdf', sizeBytes: 4 }],
    });
  });
});

describe('native PickerService', () => {
  test('has HEIC re-encoded and reports it as image/jpeg', async () => {
    const asset = { uri: 'file:///tmp/A1.jpg', type: 'image/jpg', fileSize: 9 };
    launchImageLibrary.mockResolvedValue({ assets: [asset] });

    const { files } = await nativePickers.pickPhotos(3);

    expect(files).toEqual([
      { uri: asset.uri, name: 'Photo 1.jpg', mimeType: 'image/jpeg', sizeBytes: 9 },
    ]);
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      assetRepresentationMode: 'compatible',
      quality: 0.8,
      selectionLimit: 3,
    });
  });

  test('rejects when the image picker fails', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(nativePickers.takePhoto()).rejects.toThrow('Activity error');
  });

  test('rejects when a document cannot be copied', async () => {
    setUpNative({ documentName: 'Form.pdf' });
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(nativePickers.pickDocuments()).rejects.toThrow('No space left');
  });
});
