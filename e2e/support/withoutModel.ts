import type { Page } from '@playwright/test';

export const MODEL_FILES = '**/model/*.onnx';

/** For tests that add photos and search none: loading the model and indexing would take most of their time. */
export function withoutModel(page: Page) {
  return page.context().route(MODEL_FILES, (route) => route.abort());
}
