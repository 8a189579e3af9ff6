import { format } from 'node:util';

/** The app's sockets and timers update state on their own schedule, outside any `act` call. */
const ACT_WARNING = /not wrapped in act|not configured to support act/;

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  expect(messages.filter((message) => !ACT_WARNING.test(message))).toEqual([]);
});
