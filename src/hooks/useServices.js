import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext';

const useServices = () => useContext(ServicesContext);

export default useServices;
