import type {Region} from '@lutong/contract';
import type {StaffContext} from '../features/common/context';

declare global {
  namespace Express {
    interface Locals {
      language: 'en' | 'zh';
      csrfToken: string;
      /** Set by `requireStaff`, as is `cities`. */
      context: StaffContext;
      cities: Region[];
    }
  }
}
