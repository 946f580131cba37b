import { BackHandler, Platform } from 'react-native';

import WebSession from '@/modules/web-session';

import { appLifecycle } from './appLifecycle';

jest.mock('@/modules/web-session', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return Object.assign(new EventEmitter(), {
    getForegroundCount: () => 3,
    moveToBackground: jest.fn(),
  });
});

const FOREGROUND_EVENT = { backgroundedAt: 500, foregroundCount: 4, isSessionWiped: false };

function listenForForeground() {
  const listener = jest.fn();
  unsubscribeFunctions.push(appLifecycle.addForegroundListener(listener));
  return listener;
}

const unsubscribeFunctions: (() => void)[] = [];

beforeEach(() => void appLifecycle.getForegroundCount());
afterEach(() => unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe()));

it('reads the foreground count from native code', () => {
  expect(appLifecycle.getForegroundCount()).toBe(3);
});

it('reports background events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.addBackgroundListener(listener);
  WebSession.emit('onBackground', { backgroundedAt: 1 });
  unsubscribe();
  WebSession.emit('onBackground', { backgroundedAt: 2 });
  expect(listener.mock.calls).toEqual([[{ backgroundedAt: 1 }]]);
});

it('reports foreground events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.addForegroundListener(listener);
  WebSession.emit('onForeground', FOREGROUND_EVENT);
  unsubscribe();
  WebSession.emit('onForeground', FOREGROUND_EVENT);
  expect(listener.mock.calls).toEqual([[FOREGROUND_EVENT]]);
});

it('delivers a return that fell between reading the count and subscribing', () => {
  WebSession.emit('onForeground', FOREGROUND_EVENT);
  expect(listenForForeground().mock.calls).toEqual([[FOREGROUND_EVENT]]);
});

it('does not deliver a return that the count already included', () => {
  WebSession.emit('onForeground', FOREGROUND_EVENT);
  appLifecycle.getForegroundCount();
  expect(listenForForeground()).not.toHaveBeenCalled();
});

it('does not repeat a delivered return for a later listener', () => {
  listenForForeground();
  WebSession.emit('onForeground', FOREGROUND_EVENT);
  expect(listenForForeground()).not.toHaveBeenCalled();
});

it('registers a back listener for the hardware button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  unsubscribeFunctions.push(appLifecycle.addBackListener(listener));
  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
});

it('moves the app to the background on Android alone', () => {
  appLifecycle.moveToBackground();
  expect(WebSession.moveToBackground).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
