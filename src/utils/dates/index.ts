export * from './dateLocale';
export * from './dayKeys';
export * from './labels';
export * from './schedule';
export * from './zonedTime';
