export * from './connectivity';
export * from './fakeAdapters';
export * from './fakeApi';
export * from './fakeSocket';
export * from './fixtures';
export * from './fontScale';
export * from './interactions';
export * from './renderScreen';
