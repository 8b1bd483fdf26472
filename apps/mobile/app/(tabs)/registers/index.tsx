export { default } from '#/features/registers/RegistersScreen';
