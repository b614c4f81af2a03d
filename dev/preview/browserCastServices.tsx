import type { RoutePicker } from '../../src/services/routePicker';
import type { WebViewService } from '../../src/services/webView';
import { requestChoice } from '../fakes/DevPrompt';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export const browserWebView: WebViewService = {
  Page: ({ url }) => (
    <iframe title="Big screen" src={url} allow="autoplay; screen-wake-lock" style={FRAME_STYLE} />
  ),
};

export const browserRoutePicker: RoutePicker = {
  kind: 'airPlay',
  async openPicker() {
    await requestChoice('AirPlay', [
      { title: 'Clubhouse TV', subtitle: 'The preview cannot mirror', value: true },
    ]);
  },
};
