test('MessageEvent and Intl.PluralRules exist on a runtime that lacks them', () => {
  Object.assign(globalThis, { MessageEvent: undefined });
  Object.assign(Intl, { PluralRules: undefined });

  jest.requireActual('./polyfills');

  expect(new MessageEvent('message', { data: 'text' }).data).toBe('text');
  expect(new Intl.PluralRules('es').select(1)).toBe('one');
});
