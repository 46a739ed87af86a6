import { jest } from '@jest/globals';
import { configureStore } from '@reduxjs/toolkit';
import { createLaggingStore } from '../../src/store/lagging.js';

let store, view, heard;

beforeEach(() => {
  jest.useFakeTimers();
  store = configureStore({ reducer: (count = 0, { type }) => count + Number(type === 'add') });
  view = createLaggingStore(store, true);
  heard = [];
  view.subscribe(() => heard.push(view.getState()));
});

afterEach(() => jest.useRealTimers());

test('a lagging view takes up several edits together, a moment later', () => {
  view.follow(true);
  view.dispatch({ type: 'add' });
  store.dispatch({ type: 'add' });
  expect([store.getState(), view.getState(), heard]).toEqual([2, 0, []]);
  jest.advanceTimersByTime(1000);
  expect([view.getState(), heard]).toEqual([2, [2]]);
});

test('a store that never rests is still followed', () => {
  view.follow(true);
  for (let i = 0; i < 20; i += 1) {
    store.dispatch({ type: 'add' });
    jest.advanceTimersByTime(100);
  }
  expect(heard).toEqual([15]);
});

test('once it is looked at, it is up to date at once and stays so', () => {
  const stop = view.follow(true);
  store.dispatch({ type: 'add' });
  stop();
  view.follow(false);
  expect(heard).toEqual([1]);
  store.dispatch({ type: 'add' });
  expect(heard).toEqual([1, 2]);
});
