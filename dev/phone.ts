// The entry point of a debug build: the phone's real services, with test products for billing.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { FakeBilling } from './FakeBilling';

const services = {
  ...createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', sentryDsn: undefined }),
  billing: new FakeBilling(),
};

registerRootComponent(() => createElement(App, { services }));
