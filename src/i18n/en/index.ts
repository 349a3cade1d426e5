export * from './account';
export * from './common';
export * from './errors';
export * from './home';
export * from './licence';
export * from './photos';
export * from './reminders';
export * from './vehicles';
