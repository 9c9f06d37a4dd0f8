import { UserError } from '../errors';

/** One photo is absent or damaged. The rest of the backup can still be restored. */
export class PhotoProblem extends UserError {}
