import { registerRootComponent } from 'expo';

import { App } from './App';
import { readBuildConfig } from './src/config/buildConfig';
import { createStoreBilling } from './src/services/billing/createStoreBilling';
import { createPhoneServices } from './src/services/createPhoneServices';

const config = readBuildConfig();
const services = { ...createPhoneServices(config), billing: createStoreBilling(config) };

registerRootComponent(() => <App services={services} />);
