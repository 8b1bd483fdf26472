export { default } from '#/features/watchlists/WatchlistsScreen';
