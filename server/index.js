export { createServer } from './src/Server.js';
export { ContentError, loadContent } from './src/Content/Load.js';
