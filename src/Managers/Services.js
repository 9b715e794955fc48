import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The device, the databases and the workers of the running app. See App/Launch.js. */
export const useServices = () => useContext(ServicesContext);
