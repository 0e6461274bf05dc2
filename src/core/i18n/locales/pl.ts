import { analytics } from './pl/analytics';
import { auth } from './pl/auth';
import { calculator } from './pl/calculator';
import { calendar } from './pl/calendar';
import { checks } from './pl/checks';
import { common } from './pl/common';
import { contractors } from './pl/contractors';
import { crash } from './pl/crash';
import { entries } from './pl/entries';
import { exporting } from './pl/exporting';
import { journal } from './pl/journal';
import { more } from './pl/more';
import { plots } from './pl/plots';
import { products } from './pl/products';
import { purchases } from './pl/purchases';
import { reminders } from './pl/reminders';
import { settings } from './pl/settings';
import { subscription } from './pl/subscription';
import { sync } from './pl/sync';
import { threats } from './pl/threats';
import { weather } from './pl/weather';
import { widget } from './pl/widget';

export const pl = {
  analytics,
  auth,
  calculator,
  calendar,
  checks,
  common,
  contractors,
  crash,
  entries,
  exporting,
  journal,
  more,
  plots,
  products,
  purchases,
  reminders,
  settings,
  subscription,
  sync,
  threats,
  weather,
  widget,
};
