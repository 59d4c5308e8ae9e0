import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { downloadFile, mkdir, rootDirectory } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createFakeServices, createMemoryHost } from '../../dev/fakes';
import { files as nativeFiles } from './native/files';
import { sharing as nativeSharing } from './native/sharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/fakes/libraries/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REQUEST = {
  url: 'https://fax.example/faxes/1/pages/1',
  path: 'images/1/page-1.png',
  headers: { Authorization: 'Bearer token' },
  responseHeaderNames: ['X-Page-Incomplete'],
};

const serveFile = jest.fn();

function setUpNative() {
  downloadFile.mockImplementation(({ fromUrl, toFile, headers }) => ({
    promise: serveFile(fromUrl, headers).then(response => {
      fs.writeFileSync(toFile, response.body);
      if (response.isTruncated) {
        throw new Error('unexpected end of stream');
      }
      return { statusCode: response.status, headers: response.headers };
    }),
  }));
  async function pickFile(content) {
    const path = `${rootDirectory}/picked #1.pdf`;
    fs.writeFileSync(path, content);
    return { uri: pathToFileURL(path).href };
  }
  return { files: nativeFiles, pickFile };
}

function setUpFake() {
  const host = createMemoryHost();
  host.fetchFile = async (url, { headers }) => {
    const response = await serveFile(url, headers);
    const body = response.isTruncated
      ? new ReadableStream({ pull: controller => controller.error(new Error('terminated')) })
      : response.body;
    return new Response(body, response);
  };
  const { files, pickers } = createFakeServices({ host }).services;
  async function pickFile(content) {
    host.chooseFiles = async () => [new File([content], 'picked #1.pdf')];
    return (await pickers.pickDocuments()).files[0];
  }
  return { files, pickFile };
}

function createDataUri(content) {
  return `data:image/png;base64,${btoa(content)}`;
}

beforeEach(async () => {
  serveFile.mockReset().mockResolvedValue({ status: 200, body: 'page', headers: {} });
  await nativeFiles.clear();
});

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

describe.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('%s FileService', (_, setUp) => {
  let files;
  let pickFile;

  beforeEach(() => {
    ({ files, pickFile } = setUp());
  });

  test('downloads with the request headers', async () => {
    await files.getOrDownloadFile(REQUEST);

    expect(serveFile).toHaveBeenCalledWith(REQUEST.url, REQUEST.headers);
    expect(await files.readDataUri(REQUEST.path, 'image/png')).toBe(createDataUri('page'));
  });

  test('serves a stored file with only the requested response headers', async () => {
    const headers = { 'x-page-incomplete': 'true', 'x-request-id': '7' };
    serveFile.mockResolvedValue({ status: 200, body: 'page', headers });
    const { uri } = await files.getOrDownloadFile(REQUEST);

    const actual = await files.getOrDownloadFile(REQUEST);

    expect(actual).toEqual({ uri, headers: { 'X-Page-Incomplete': 'true' } });
    expect(serveFile).toHaveBeenCalledTimes(1);
  });

  test('shares one download between concurrent calls', async () => {
    await Promise.all([files.getOrDownloadFile(REQUEST), files.getOrDownloadFile(REQUEST)]);

    expect(serveFile).toHaveBeenCalledTimes(1);
  });

  test('reports the status of a refusal and stores nothing', async () => {
    serveFile.mockResolvedValue({ status: 403, body: '{}' });

    await expect(files.getOrDownloadFile(REQUEST)).rejects.toMatchObject({ status: 403 });
    expect(await files.getFileUri(REQUEST.path)).toBeNull();
  });

  test('reports a network failure with a null status', async () => {
    serveFile.mockRejectedValue(new Error('offline'));

    await expect(files.getOrDownloadFile(REQUEST)).rejects.toMatchObject({ status: null });
  });

  test('downloads again after a partial download', async () => {
    serveFile.mockResolvedValueOnce({ status: 200, body: 'pa', isTruncated: true });
    await expect(files.getOrDownloadFile(REQUEST)).rejects.toMatchObject({ status: null });

    await files.getOrDownloadFile(REQUEST);

    expect(await files.readDataUri(REQUEST.path, 'image/png')).toBe(createDataUri('page'));
  });

  test.each([
    ['clear', () => files.clear()],
    ['deletePath', () => files.deletePath('images/1')],
  ])('discards a download that completes after %s', async (__, deleteFiles) => {
    serveFile.mockImplementation(async () => {
      await deleteFiles();
      return { status: 200, body: 'page' };
    });

    await expect(files.getOrDownloadFile(REQUEST)).rejects.toMatchObject({ status: null });
    expect(await files.getFileUri(REQUEST.path)).toBeNull();
  });

  test('imports a picked file over an existing one', async () => {
    await files.importFile(await pickFile('first'), 'drafts/a');
    await files.importFile(await pickFile('second'), 'drafts/a');

    expect(await files.readDataUri('drafts/a', 'image/png')).toBe(createDataUri('second'));
  });

  test('gives an upload part the name and type of the file', async () => {
    await files.importFile(await pickFile('form'), 'drafts/a');
    const file = { path: 'drafts/a', name: 'Form.pdf', mimeType: 'application/pdf' };

    const actual = await files.createUploadPart(file);

    expect([actual.name, actual.type]).toEqual(['Form.pdf', 'application/pdf']);
  });

  test('refuses an upload part for a missing file', async () => {
    const file = { path: 'drafts/missing', name: 'Form.pdf', mimeType: 'application/pdf' };

    await expect(files.createUploadPart(file)).rejects.toThrow('does not exist');
  });

  test('deletes a directory but not a sibling with the same prefix', async () => {
    await files.importFile(await pickFile('a'), 'drafts/1/a');
    await files.importFile(await pickFile('b'), 'drafts/10/a');

    await files.deletePath('drafts/1');

    expect(await files.getFileUri('drafts/1/a')).toBeNull();
    expect(await files.getFileUri('drafts/10/a')).not.toBeNull();
  });

  test('accepts a missing path for deletion and trimming', async () => {
    await expect(files.deletePath('missing')).resolves.toBeUndefined();
    await expect(files.trimDirectory('missing', 0)).resolves.toBeUndefined();
  });

  test('trims only the given directory to its limit', async () => {
    const paths = ['images/1/a', 'images/1/b', 'images/2/a'];
    for (const path of [...paths, 'drafts/a']) {
      await files.importFile(await pickFile('1234'), path);
    }

    await files.trimDirectory('images', 9);

    const uris = await Promise.all(paths.map(files.getFileUri));
    expect(uris.filter(Boolean)).toHaveLength(2);
    expect(await files.getFileUri('drafts/a')).not.toBeNull();
  });

  test('clears every file', async () => {
    await files.getOrDownloadFile(REQUEST);

    await files.clear();

    expect(await files.getFileUri(REQUEST.path)).toBeNull();
  });

  test.each(['', '/root', '../other', 'a/../../b', 'a//b'])('refuses the path "%s"', async path => {
    await expect(files.deletePath(path)).rejects.toThrow('must be relative');
  });
});

describe('native FileService', () => {
  test('fails a download that iOS reports as resumable', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      resumable();
      return { promise: new Promise(() => {}) };
    });

    await expect(nativeFiles.getOrDownloadFile(REQUEST)).rejects.toMatchObject({ status: null });
  });

  test('excludes the directory of a download from backups', async () => {
    await setUpNative().files.getOrDownloadFile(REQUEST);

    expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/content\/images\/1$/), {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});

describe('native SharingService', () => {
  const FILE = { path: REQUEST.path, name: '../Fax #1.tiff', mimeType: 'image/tiff' };

  beforeEach(() => setUpNative().files.getOrDownloadFile(REQUEST));

  test('shares a copy in the cache under a safe name', async () => {
    Share.open.mockResolvedValue({ success: true });

    expect(await nativeSharing.shareFile(FILE)).toBe(true);

    const { url, type } = Share.open.mock.lastCall[0];
    expect(decodeURI(url)).toMatch(/\/caches\/temporary\/share\/_\._Fax _1\.tiff$/);
    expect([fs.readFileSync(decodeURI(url.slice(7)), 'utf8'), type]).toEqual([
      'page',
      'image/tiff',
    ]);
  });

  test('resolves false when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await nativeSharing.shareFile(FILE)).toBe(false);
  });
});
