export { getApiUrl } from './api-interceptors';
export { probeServer } from './connectivity';
export { beginSession, endSession, refreshCompanies, storeUser } from './session';
export { useCompany } from './use-company';
