export { default } from '#/features/sites/DeviceScreen';
