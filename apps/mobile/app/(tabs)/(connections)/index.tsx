export { default } from '#/features/connections/ConnectionsScreen';
