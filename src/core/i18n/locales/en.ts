import { analytics } from './en/analytics';
import { auth } from './en/auth';
import { calculator } from './en/calculator';
import { calendar } from './en/calendar';
import { checks } from './en/checks';
import { common } from './en/common';
import { contractors } from './en/contractors';
import { crash } from './en/crash';
import { entries } from './en/entries';
import { exporting } from './en/exporting';
import { journal } from './en/journal';
import { more } from './en/more';
import { plots } from './en/plots';
import { products } from './en/products';
import { purchases } from './en/purchases';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { subscription } from './en/subscription';
import { sync } from './en/sync';
import { threats } from './en/threats';
import { weather } from './en/weather';
import { widget } from './en/widget';

export const en = {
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
