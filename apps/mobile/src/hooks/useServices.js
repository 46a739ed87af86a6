import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The same services that the store was made with. */
export const useServices = () => useContext(ServicesContext);
