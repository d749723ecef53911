import assistant from './assistant.json';
import auth from './auth.json';
import billing from './billing.json';
import bookingFlow from './bookingFlow.json';
import bookings from './bookings.json';
import common from './common.json';
import home from './home.json';
import jobs from './jobs.json';
import learn from './learn.json';
import manage from './manage.json';
import notifications from './notifications.json';
import privacy from './privacy.json';
import profile from './profile.json';
import providers from './providers.json';
import queue from './queue.json';
import sites from './sites.json';
import states from './states.json';
import support from './support.json';

export const en = {
  assistant,
  auth,
  billing,
  bookingFlow,
  bookings,
  common,
  home,
  jobs,
  learn,
  manage,
  notifications,
  privacy,
  profile,
  providers,
  queue,
  sites,
  states,
  support,
};
