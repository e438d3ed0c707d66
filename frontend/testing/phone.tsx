import { EventEmitter } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { App } from '@/app';
import { startApp } from '@/services/start-app';
import { createStore } from '@/store/store';
import { keychainOf } from './devices';

export const CARD = {
  id: 'night-1',
  occurrenceDate: '2027-01-14',
  title: 'Test night',
  type: 'party',
  thumbnailUrl: '/thumbnail.jpg',
  venueName: 'Café & Cª (Sé)',
  lat: 40.2094,
  lng: -8.4198,
  cityId: 'coimbra',
  startAt: '2027-01-14T23:00:00.000Z',
  endAt: '2027-01-15T05:00:00.000Z',
  localStart: '2027-01-14T23:00',
  localEnd: '2027-01-15T05:00',
  timeZone: 'Europe/Lisbon',
  weekly: false,
  weeklyOn: null,
  sequence: 0,
  friendIds: [],
  myUniversity: false,
  distanceKm: null,
  goingCount: 2,
  universityCount: null,
  friendCount: 0,
  going: false,
};

export const pinOf = ({
  friendIds,
  myUniversity,
  distanceKm,
  goingCount,
  universityCount,
  friendCount,
  going,
  ...pin
}) => pin;

const page = (...items) => ({ items, nextCursor: null });

function listenable(emitter, event) {
  return (handler) => {
    emitter.on(event, handler);
    return { remove: () => emitter.off(event, handler) };
  };
}

/** As index.ts starts it, except that unmounting ends it. */
function RunningApp() {
  const [store] = useState(createStore);
  useEffect(() => startApp(store), [store]);
  return <App store={store} />;
}

/** A stand-in for a phone and for the server's answers. The browser tests run the same screens against the real server. */
export function setUpPhone() {
  const phone = {};

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-14T19:00Z') });
    jest.clearAllMocks();
    await AsyncStorage.clear();
    const system = new EventEmitter().setMaxListeners(0);
    const keychain = new Map([['session-token', 'token']]);
    await AsyncStorage.setItem('has:session-token', 'yes');

    const me = {
      id: 'me',
      onboarded: true,
      displayName: 'Test Person',
      tag: 'AB23',
      universityId: null,
      cityId: 'coimbra',
      locationEnabled: false,
      role: 'organizer',
      goingCount: 0,
      level: 1,
      nextLevelAt: 1,
      alerts: {},
    };
    const card = { ...CARD };
    const answers = {
      'GET /health': () => ({}),
      'GET /config': () => ({ mapboxToken: 'pk.web', mapboxPhoneToken: 'pk.phones' }),
      'POST /auth/session': () => ({ token: 'new token' }),
      'GET /me': () => me,
      'PATCH /me': (changes) => Object.assign(me, changes),
      'GET /me/going': () => (card.going ? page(card) : page()),
      'GET /notifications': () => page(),
      'GET /me/nights': () => page(),
      'GET /cities': () => page({ id: 'coimbra', name: 'Coimbra', lat: 40.2, lng: -8.42, timeZone: 'Europe/Lisbon' }),
      'GET /universities': () => page(),
      'GET /friends': () => ({ friends: [], incoming: [], outgoing: [] }),
      'GET /today': () => ({
        now: page(),
        later: page(),
        tonight: page(card),
        weekend: page(),
        upcoming: page(),
        nearestCityId: 'coimbra',
        clock: { now: new Date().toISOString(), utcOffsets: { 'Europe/Lisbon': 0 } },
      }),
      'GET /nights/pins': () => page(pinOf(card)),
      'GET /nights/cards': () => page(card),
      'GET /nights/night-1': () => ({
        ...card,
        posterUrl: null,
        address: '',
        status: 'published',
        lineup: [],
        friendsGoing: [],
      }),
      'POST /nights/night-1/going': () => Object.assign(card, { going: true, goingCount: card.goingCount + 1 }),
    };
    Object.assign(phone, { system, keychain, me, card, answers, calls: [], sockets: [], locked: false });
    phone.callsTo = (route) => phone.calls.filter((call) => call.route === route);

    global.fetch = async (...given) => {
      const request = new Request(...given);
      const { pathname, search } = new URL(request.url);
      const body = await request.text();
      const call = {
        route: `${request.method} ${pathname.replace('/api/v1', '')}`,
        search,
        body: body && JSON.parse(body),
      };
      phone.calls.push(call);
      const json = JSON.stringify(answers[call.route](call.body));
      const response = {
        ok: true,
        status: json ? 200 : 204,
        headers: new Headers(),
        text: async () => json,
        clone: () => response,
      };
      return response;
    };
    io.mockImplementation(() => {
      const socket = Object.assign(new EventEmitter(), {
        connect: jest.fn(() => socket),
        disconnect: jest.fn(() => socket),
      });
      phone.sockets.push(socket);
      return socket;
    });
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((event, handler) => listenable(system, `app ${event}`)(handler));
    keychainOf(phone);
    addNetworkStateListener.mockImplementation(listenable(system, 'network'));
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.useLinkingURL.mockReturnValue(null);
    Linking.addEventListener.mockImplementation((_, handler) => listenable(system, 'link')(handler));
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.addNotificationResponseReceivedListener.mockImplementation(listenable(system, 'push'));
  });

  afterEach(async () => {
    await phone.wait(3000);
    cleanup();
    jest.clearAllTimers();
  });

  phone.wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
  phone.emit = async (emitter, ...event) => {
    await act(async () => void emitter.emit(...event));
    await phone.wait();
  };
  phone.press = async (...which) => {
    fireEvent.press(control(...which));
    await phone.wait();
  };
  phone.cutNetwork = () => Object.keys(phone.answers).forEach((route) => delete phone.answers[route]);
  phone.start = async () => {
    render(<RunningApp />);
    for (let step = 0; step < 10; step++) await phone.wait(100);
  };
  return phone;
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });
