import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SandboxedWebView } from './SandboxedWebView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View {...props} />;
  }
  return { WebView };
});

function renderWebView(props = {}) {
  render(<SandboxedWebView html="<p>Page</p>" accessibilityLabel="Fax" {...props} />);
  return screen.getByLabelText('Fax').props;
}

test('puts a policy that forbids the network before the page', () => {
  expect(renderWebView().source.html).toMatch(/^<!doctype html><meta [^>]*default-src 'none'.*<p>/);
});

test.each([
  ['about:blank', true],
  ['https://fax.example', false],
  ['file:///storage', false],
])('decides navigation to %s as %s', (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('passes on the text of a message from the page', () => {
  const onMessage = jest.fn();

  renderWebView({ onMessage }).onMessage({ nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('posts a message as data, never as script', () => {
  const ref = createRef();
  renderWebView({ ref });
  const expected = `'"}); throw 1; //\n\\`;
  const dispatchEvent = jest.fn();

  ref.current.postMessage(expected);
  require('node:vm').runInNewContext(mockInjectJavaScript.mock.lastCall[0], {
    window: { dispatchEvent },
    MessageEvent,
  });

  expect(dispatchEvent.mock.lastCall[0].data).toBe(expected);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('remounts after %s', name => {
  const props = renderWebView();
  const firstView = screen.getByLabelText('Fax');

  act(() => props[name]());

  expect(screen.getByLabelText('Fax') === firstView).toBe(false);
});
