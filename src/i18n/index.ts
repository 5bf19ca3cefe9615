import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  fallbackNS: 'common',
  // The resources are bundled, so the first render can already translate.
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

const errorTextByCode = new Map<unknown, string>(
  Object.values(en).flatMap((namespace) => Object.entries<string>(namespace.errors)),
);

/** Maps `error.code` to the user's words, using the `errors` object of every namespace. */
export function getErrorText(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return errorTextByCode.get(code) ?? en.common.errors.internal_error;
}
