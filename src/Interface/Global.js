export { RankUp } from './Global/RankUp';
export { Shell } from './Global/Shell';
