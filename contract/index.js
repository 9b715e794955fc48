export * from './Content.js';
export * from './Limits.js';
export * from './Mentor.js';
