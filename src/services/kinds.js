// Every kind of work that the runner carries out.
import { deletionKinds } from './runner';

export const KINDS = [...deletionKinds({})];
