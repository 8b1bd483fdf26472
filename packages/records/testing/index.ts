export * from './memory-store';
export * from './samples';
