import { getDevServerUrl } from './devServerUrl';

test.each(['localhost', '10.0.2.2', '192.168.1.20'])('uses the bundle host %s', host => {
  const actual = getDevServerUrl(`http://${host}:8081/dev/phone/index.bundle?platform=ios`);

  expect(actual).toBe(`http://${host}:8080`);
});

test('refuses an embedded bundle, which names no host', () => {
  expect(() => getDevServerUrl('file:///Faxroom.app/main.jsbundle')).toThrow('Start Metro');
});
