import '@shopify/flash-list/jestSetup';

// Hermes lacks these. The production entry polyfills PluralRules; no code may use the other two.
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'ListFormat');
