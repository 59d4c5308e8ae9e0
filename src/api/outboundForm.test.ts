// eslint-disable-next-line @react-native/no-deep-imports -- A phone's FormData has no public export.
import NativeFormData from 'react-native/Libraries/Network/FormData';

const UPLOAD_PART = { uri: 'file:///storage/1.pdf', name: 'Referral.pdf', type: 'application/pdf' };

/** Resolves with what axios hands to React Native's networking. */
function captureRequest() {
  return new Promise(resolve => {
    const headers = {};
    global.XMLHttpRequest = jest.fn(() => ({
      open() {},
      setRequestHeader: (name, value) => (headers[name] = value),
      send: body => resolve({ headers, body }),
    }));
  });
}

test('an upload keeps its file part, and leaves the boundary to the platform', async () => {
  global.FormData = NativeFormData;
  const request = captureRequest();
  // axios chooses its adapter when it is loaded.
  const { createOutboundPreview } = require('./generated');
  const { createUploadOptions } = require('./outboundForm');
  const files = { createUploadPart: async () => UPLOAD_PART };

  createOutboundPreview(
    await createUploadOptions(files, { toNumber: '+14155550142', attachments: [{}] }),
  );

  const { headers, body } = await request;
  expect(headers).not.toHaveProperty('Content-Type');
  expect(body.getParts()).toMatchObject([
    { fieldName: 'toNumber', string: '+14155550142' },
    { fieldName: 'attachments', ...UPLOAD_PART },
  ]);
});
