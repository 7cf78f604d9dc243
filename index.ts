import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { mapPageHtml } from './map-page/html';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again");

const services = createPhoneServices(apiUrl, mapPageHtml);

registerRootComponent(() => createElement(App, { services }));
