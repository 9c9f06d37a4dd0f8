import type { Page } from '@playwright/test';

/** For tests that add photos and search none: loading the model and indexing would take most of their time. */
export function withoutModel(page: Page) {
  return page.context().route('**/*.onnx', (route) => route.abort());
}
