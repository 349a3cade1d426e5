import type {Context} from '../features/common/context';

/** Opens the database, runs `task`, prints the text it returns, and closes. */
export type TaskRunner = (
  task: (context: Context) => Promise<string | void>,
) => Promise<void>;
