export { default } from '#/features/watchlists/WatchlistScreen';
