import { screen } from '@testing-library/react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

const FIELD_LABEL = 'Ask about panel care';
const QUESTION = 'Does rain clean them?';
const UNAVAILABLE = 'Assistant unavailable, open a ticket?';
const CREATED_AT = '2027-01-10T04:00:00Z';
const EXCHANGE = [
  { id: 'answer-1', role: 'assistant', body: 'Partly.', source: 'Rain', createdAt: CREATED_AT },
  { id: 'question-1', role: 'user', body: QUESTION, source: null, createdAt: CREATED_AT },
];

async function openChat(messages = []) {
  mockRoute('GET /assistant/messages', buildPage(messages));
  await renderApp({ path: 'assistant' });
}

async function askQuestion() {
  await fillField(FIELD_LABEL, QUESTION);
  await pressControl('Send');
}

it('answers a tapped suggestion, with its source', async () => {
  mockRoute('POST /assistant', () => {
    mockRoute('GET /assistant/messages', buildPage(EXCHANGE));
    return [200, { reply: 'Partly.', messages: EXCHANGE, remainingQuestionCount: 29 }];
  });
  await openChat();

  await pressControl(QUESTION);

  expect(await screen.findByText('From: Rain')).toBeOnTheScreen();
});

it('disables Send for a question of 501 characters', async () => {
  await openChat();

  await fillField(FIELD_LABEL, 'a'.repeat(501));

  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps the question when the assistant fails', async () => {
  mockRefusal('POST /assistant', 500, { code: 'internal_error', message: 'Server error' });
  await openChat();

  await askQuestion();

  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(QUESTION);
});

it('stays online when the assistant is unavailable', async () => {
  mockRefusal('POST /assistant', 503, { code: 'assistant_unavailable', message: UNAVAILABLE });
  await openChat();

  await askQuestion();

  await screen.findByText(UNAVAILABLE);
  expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
});

it('shows when the daily limit resets', async () => {
  const message = 'The limit resets at midnight, India time.';
  mockRefusal('POST /assistant', 429, { code: 'assistant_limit_reached', message });
  await openChat();

  await askQuestion();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('uses the question as the subject of the ticket', async () => {
  await openChat(EXCHANGE);

  await pressControl('Talk to support');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(QUESTION);
});

it('disables Send offline and says why', async () => {
  await openChat();
  await fillField(FIELD_LABEL, QUESTION);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to send')).toBeOnTheScreen();
});
