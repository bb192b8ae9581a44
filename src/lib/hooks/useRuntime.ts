import {createContext, useContext} from 'react';
import type {Runtime} from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires an AppProviders ancestor');
  }
  return runtime;
};
