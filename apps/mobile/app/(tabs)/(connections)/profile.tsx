export { default } from '#/features/connections/ProfileScreen';
