import type { ComponentType } from 'react';
import { WebView } from 'react-native-webview';
import { colors } from '../theme/tokens';

interface WebPageProps {
  url: string;
  /** The page did not load, or the system ended its process. */
  onFailure(): void;
}

export interface WebViewService {
  /** Fills its parent. */
  Page: ComponentType<WebPageProps>;
}

const PAGE_STYLE = { backgroundColor: colors.background };

function NativePage({ url, onFailure }: WebPageProps) {
  return (
    <WebView
      source={{ uri: url }}
      style={PAGE_STYLE}
      scrollEnabled={false}
      overScrollMode="never"
      // Android otherwise applies the system's text size to a page that has a fixed layout.
      textZoom={100}
      mediaPlaybackRequiresUserAction={false}
      onError={onFailure}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}

export const webView: WebViewService = { Page: NativePage };
