export const DENIED_PERMISSIONS_KEY = 'wellmet.deniedPermissions';

function getDeniedPermissions() {
  return localStorage.getItem(DENIED_PERMISSIONS_KEY)?.split(',') ?? [];
}

/** @param {'photos' | 'camera' | 'notifications'} name */
export function isPermissionDenied(name) {
  return getDeniedPermissions().includes(name);
}

export function setPermissionDenied(name, isDenied) {
  const otherNames = getDeniedPermissions().filter(other => other !== name);
  const deniedNames = isDenied ? [...otherNames, name] : otherNames;
  localStorage.setItem(DENIED_PERMISSIONS_KEY, deniedNames.join(','));
}
