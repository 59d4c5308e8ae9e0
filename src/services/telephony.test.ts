import { Linking, Platform } from 'react-native';
import { createFakeServices } from '../../dev/fakes';
import { telephony as nativeTelephony } from './native/telephony';

function setUpNative(hasTelephony) {
  Linking.openURL.mockImplementation(() =>
    hasTelephony ? Promise.resolve() : Promise.reject(new Error('Unable to open URL')),
  );
  return nativeTelephony;
}

function setUpFake(hasTelephony) {
  const { services, controls } = createFakeServices();
  controls.setState({ hasTelephony });
  return services.telephony;
}

describe.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('%s TelephonyService', (_, setUp) => {
  test.each([true, false])('resolves %s for whether the other app opened', async expected => {
    const telephony = setUp(expected);

    expect(await telephony.openDialler('+14155550140')).toBe(expected);
    expect(await telephony.openMessageComposer('+14155550177', 'Got it')).toBe(expected);
  });
});

describe('native TelephonyService', () => {
  test('dials a formatted number without its formatting', async () => {
    await setUpNative(true).openDialler('+1 (415) 555-0140');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+14155550140');
  });

  test.each([
    ['ios', 'sms:+14155550177&body=Alder%20%26%20Finch%3F'],
    ['android', 'sms:+14155550177?body=Alder%20%26%20Finch%3F'],
  ])('encodes the message body on %s', async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    await setUpNative(true).openMessageComposer('+14155550177', 'Alder & Finch?');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  });
});
