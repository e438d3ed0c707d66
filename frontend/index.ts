import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app';
import { startApp } from './services/start-app';
import { createStore } from './store/store';

// Started before anything is drawn, so that the first requests do not wait for it.
const store = createStore();
startApp(store);
registerRootComponent(() => createElement(App, { store }));
