import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findBuiltInCity } from '@walkday/core';
import { fakeBackend } from '../../../test/fakeBackend';
import { renderApp } from '../../../test/renderApp';

const type = text => fireEvent.changeText(screen.getByLabelText('Search any city'), text);
const town = name => ({ ...findBuiltInCity('rome'), id: name.toLowerCase(), name, builtIn: false });

test('search waits for two characters and a pause, and sends them as typed', async () => {
  const search = jest.fn(() => ({ data: [] }));
  fakeBackend({ 'GET /cities/search': search });
  await renderApp();
  ['Т', 'Тв', 'Тверь'].forEach(type);
  await screen.findByText('No city found');
  expect(search.mock.calls.map(([request]) => request.params.q)).toEqual(['Тверь']);
});

test('a slow answer never replaces a newer one', async () => {
  let answerSlowly;
  fakeBackend({
    'GET /cities/search': ({ params }) =>
      params.q === 'Pa'
        ? new Promise(resolve => (answerSlowly = resolve))
        : { data: [town('Pavia')] },
  });
  await renderApp();
  type('Pa');
  await waitFor(() => expect(answerSlowly).toBeDefined());
  type('Pav');
  await screen.findByText('Pavia, Italy');
  await act(async () => answerSlowly({ data: [town('Parma')] }));
  expect(screen.getByText('Pavia, Italy')).toBeOnTheScreen();
  expect(screen.queryByText('Parma, Italy')).toBeNull();
});

test('with no connection it says so, and built-in cities still match', async () => {
  await renderApp();
  type('lisb');
  await screen.findByText('Search needs a connection');
  expect(screen.getByText('Lisbon, Portugal')).toBeOnTheScreen();
});
