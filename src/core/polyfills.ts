// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

// React Native lacks MessageEvent, which partysocket constructs for each message.
if (typeof globalThis.MessageEvent === 'undefined') {
  class MessageEventPolyfill extends Event {
    readonly data: unknown;

    constructor(type: string, init?: { data?: unknown }) {
      super(type);
      this.data = init?.data;
    }
  }
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
