import { createContext, useContext } from 'react';

export const ContainerContext = createContext(null);

export function useContainer() {
  return useContext(ContainerContext);
}
