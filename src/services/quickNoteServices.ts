import type { ComponentType, Ref } from 'react';

export interface HtmlViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(data: string): void;
  /** Gives the view the keyboard focus, which a page cannot take by itself on Android. */
  requestFocus(): void;
}

export interface HtmlViewProps {
  /** A self-contained page. The view never navigates away from it. */
  html: string;
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  ref: Ref<HtmlViewHandle>;
}

export interface QuickNoteServices {
  HtmlView: ComponentType<HtmlViewProps>;
  shareLink(url: string, title: string): Promise<void>;
  shareHtmlFile(fileName: string, html: string): Promise<void>;
}
