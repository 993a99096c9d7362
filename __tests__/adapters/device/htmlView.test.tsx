import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceHtmlView } from '@/adapters/device/DeviceHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('Estimate');

function renderHtmlView() {
  const onError = jest.fn();
  render(<DeviceHtmlView html="<p>Total</p>" accessibilityLabel="Estimate" onError={onError} />);
  return { onError };
}

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('loading %s is allowed: %s', (url, isAllowed) => {
  renderHtmlView();
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test("data detectors are turned off with an array, the only type that Android's native view accepts", () => {
  renderHtmlView();
  expect(getWebView().props.dataDetectorTypes).toEqual(['none']);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s shows the document in a new view', (eventName) => {
  const { onError } = renderHtmlView();
  const endedView = getWebView();
  fireEvent(endedView, eventName);
  expect(getWebView() === endedView).toBe(false);
  expect(onError).not.toHaveBeenCalled();
});

test('a process that keeps ending is reported', () => {
  const { onError } = renderHtmlView();
  for (let attempt = 0; attempt < 4; attempt++) fireEvent(getWebView(), 'contentProcessDidTerminate');
  expect(onError).toHaveBeenCalledTimes(1);
});
