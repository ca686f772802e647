import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { NativeWebView } from '../NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

afterEach(() => jest.restoreAllMocks());

function renderWebView() {
  const onError = jest.fn();
  render(
    <NativeWebView
      url="https://pay.example/form"
      accessibilityLabel="Card form"
      onLoad={jest.fn()}
      onError={onError}
    />
  );
  return { webView: screen.getByLabelText('Card form'), onError };
}

it.each([
  [503, 1],
  [422, 0],
])('reports HTTP status %i as %i errors', (statusCode, expectedCount) => {
  const { webView, onError } = renderWebView();

  fireEvent(webView, 'httpError', { nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

it('stores nothing that the rider types', () => {
  expect(renderWebView().webView.props).toMatchObject({
    incognito: true,
    saveFormDataDisabled: true,
  });
});

it("ends above Android's keyboard", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { webView } = renderWebView();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 280 },
    })
  );

  expect(webView.props.containerStyle).toContainEqual({ marginBottom: 280 });
});
