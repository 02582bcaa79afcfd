import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createStore } from './src/store/createStore';

const store = createStore();

AppRegistry.registerComponent(name, () => () => createElement(App, { store }));
