import { regroup } from './regroup.js';

export default () => ({ regroup });
