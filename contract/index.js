export * from './Content.js';
export * from './Crisis.js';
export * from './Limits.js';
export * from './Mentor.js';
