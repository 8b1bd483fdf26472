export { default } from '#/features/dashboard/TrafficScreen';
