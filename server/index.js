export { ContentError, loadContent } from './src/Content/Load.js';
export { createChatModel } from './src/Model/ChatModel.js';
export { checked } from './src/Refusal.js';
export { createServer } from './src/Server.js';
