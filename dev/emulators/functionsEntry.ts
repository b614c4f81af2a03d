import { createFunctions } from '../../functions/src/createFunctions';
import { seedAuction } from './seedFunction';

module.exports = { ...createFunctions(), seedAuction };
