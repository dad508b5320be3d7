import {adminApp} from '../common/adminApp';

export async function loadAdminAuth() {
  // Imported on first use, to keep it out of the cold start of the other functions.
  const {getAuth} = await import('firebase-admin/auth');
  return getAuth(adminApp);
}
