import noop from 'lodash/noop';
import { createContext, use } from 'react';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast>(noop);

export function useToast(): ShowToast {
  return use(ToastContext);
}
