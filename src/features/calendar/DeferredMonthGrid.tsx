// A phone's bundle is on the device, so there is no download to defer.
export { MonthGrid as DeferredMonthGrid } from './MonthGrid';
