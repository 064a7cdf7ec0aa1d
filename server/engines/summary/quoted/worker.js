import { quoteSummary } from './index.js';

export default () => ({ quote: quoteSummary });
