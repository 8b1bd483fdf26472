export { default } from '#/features/batches/BatchScreen';
