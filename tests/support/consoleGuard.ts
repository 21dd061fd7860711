import { format } from 'node:util';

/** Logged by @react-navigation/stack when it is imported. */
const LIBRARY_WARNING = /InteractionManager has been deprecated/;

let allowedPatterns = [LIBRARY_WARNING];
let unexpectedMessages: string[] = [];

/** Lets the current test log warnings and errors that match `pattern`. */
export function allowConsoleOutput(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

/** Fails any test that logs a warning or an error it did not allow. */
export function installConsoleGuard() {
  for (const methodName of ['warn', 'error'] as const) {
    jest.spyOn(console, methodName).mockImplementation((...values) => {
      const message = format(...values);
      if (!allowedPatterns.some((pattern) => pattern.test(message)))
        unexpectedMessages.push(message);
    });
  }
  afterEach(() => {
    const messages = unexpectedMessages;
    allowedPatterns = [LIBRARY_WARNING];
    unexpectedMessages = [];
    expect(messages).toEqual([]);
  });
}
