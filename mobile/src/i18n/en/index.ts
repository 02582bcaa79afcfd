import { cities } from './cities';
import { common } from './common';
import { deck } from './deck';
import { guidance } from './guidance';
import { paywall } from './paywall';
import { plan } from './plan';
import { recap } from './recap';
import { settings } from './settings';
import { trips } from './trips';
import { walks } from './walks';

export const en = { cities, common, deck, guidance, paywall, plan, recap, settings, trips, walks };
