export { addressesIn } from './addresses-in';
export { fastestReadMs } from './fastest-read';
export { readPlainly, readPlanned, REFRESH_LISTS, refreshMs } from './refresh';
export { VirtualClock } from './virtual-clock';
