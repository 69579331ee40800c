import { registerRootComponent } from 'expo';

import { App } from './App';
import { readBuildConfig } from './src/config/buildConfig';
import { createStoreBilling } from './src/services/billing/createStoreBilling';
import { createPhoneServices } from './src/services/createPhoneServices';

const config = readBuildConfig();
const phoneServices = createPhoneServices(config);
const services = {
  ...phoneServices,
  billing: createStoreBilling(config, phoneServices.crashReporter),
};

registerRootComponent(() => <App services={services} />);
