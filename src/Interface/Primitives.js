export { Glow } from './Primitives/Glow';
export { Gradient } from './Primitives/Gradient';
export { Row, Stack } from './Primitives/Layout';
export { useWidth } from './Primitives/useWidth';
