import { writeGguf } from './convert.js';

export default () => ({
  write: (input, { update }) => writeGguf(input, update),
});
