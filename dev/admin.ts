import {createAdminProgram} from '../server/src/admin/program';
import {exitWithError} from '../server/src/operatorError';
import {openDevServices} from './database';

createAdminProgram(openDevServices).parseAsync().catch(exitWithError);
