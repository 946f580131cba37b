import { useImperativeHandle, useLayoutEffect, useState } from 'react';

import type { WebViewProps } from '@/lib/browser/webView';

import { FakeWebView } from './FakeWebView';

function createWebViewComponent(mountView: (view: FakeWebView) => () => void) {
  return function WebView({ ref, ...props }: WebViewProps) {
    const [view] = useState(() => new FakeWebView(props));
    useLayoutEffect(() => view.setProps(props));
    useLayoutEffect(() => mountView(view), [view]);
    useImperativeHandle(ref, () => view.handle, [view]);
    return null;
  };
}

/** In a screen test, wrap each call that makes a view emit an event in `act`. */
export class FakeWebEngine {
  /** The mounted views, oldest first. */
  views: FakeWebView[] = [];

  readonly WebView = createWebViewComponent((view) => {
    this.views = [...this.views, view];
    return () => {
      this.views = this.views.filter((mountedView) => mountedView !== view);
    };
  });

  getNewestView(): FakeWebView {
    const view = this.views.at(-1);
    if (!view) throw new Error('No web view is mounted');
    return view;
  }
}
