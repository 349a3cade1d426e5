import type {Verification} from '@lutong/contract';
import type {
  AccountContext,
  Context,
} from '../../server/src/features/common/context';
import type {Person} from '../seeding/accounts';

/** A fictional person, with the records that make their purpose possible. */
export type SamplePerson = Person & {purpose: string} & (
    | {
        verification: Verification;
        loadRecords?(context: AccountContext, person: Person): Promise<void>;
      }
    | {
        verification: null;
        loadRecords(context: Context, person: Person): Promise<void>;
      }
  );
