import { View } from 'react-native';
import type { RoutePicker } from '../../src/services/routePicker';
import type { WebViewService } from '../../src/services/webView';

export class RecordingRoutePicker implements RoutePicker {
  readonly kind = 'airPlay';
  openCount = 0;

  async openPicker() {
    this.openCount += 1;
  }
}

/** Loads nothing. A test finds the page by its URL as the label, and can fire its `failure` event. */
export const fakeWebView: WebViewService = {
  Page: ({ url }) => <View aria-label={url} />,
};
