import { fireEvent, render, screen } from '@testing-library/react-native';
import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

function renderWebView() {
  render(<HtmlView html="<p>Labs</p>" baseUrl="https://meet.example" label="Labs.pdf" />);
  return screen.getByLabelText('Labs.pdf');
}

it('keeps what it loads off the disk', () => {
  expect(renderWebView().props).toMatchObject({ incognito: true, cacheEnabled: false });
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the web view after %s',
  (eventName) => {
    const webView = renderWebView();

    fireEvent(webView, eventName);

    expect(webView).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Labs.pdf').props.source.html).toBe('<p>Labs</p>');
  },
);
